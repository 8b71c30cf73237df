import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & { children: ReactNode };

/** A header above content that scrolls by itself, such as a list. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

/** A scrolling column with the page gutter and a gap between its children. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={useStyles().content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({ children, ...headerProps }: ScreenProps): ReactNode {
  return (
    <Screen {...headerProps}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
}));
