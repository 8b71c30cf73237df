import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useTranslator } from './useTranslator';

export interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export const HEADER_HEIGHT = 56;

const MAX_WORD_WIDTH = 256;

export function BackButton(): ReactNode {
  const { translate } = useTranslator();
  return <IconButton icon="chevron-back" label={translate('common.back')} onPress={router.back} />;
}

/** The title is centred, or takes all the room beside the buttons when text is large. */
export function ScreenHeader({ title, hasBackButton, actions }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { isLargeText, estimateTextWidth } = useTheme();
  // With large text the actions move to a second line before a word of the title would break.
  const wordWidths = title.split(/[ -]/).map((word) => estimateTextWidth(word, 'header'));
  const flexBasis = Math.min(Math.max(...wordWidths), MAX_WORD_WIDTH);
  return (
    <View style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <View style={styles.side}>{hasBackButton && <BackButton />}</View>
      <AppText
        variant="header"
        role="heading"
        align={isLargeText ? 'left' : 'center'}
        style={[styles.title, isLargeText && { flexBasis }]}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  side: { flexDirection: 'row', ...(!isLargeText && { flex: 1, minWidth: 48 }) },
  actions: { justifyContent: 'flex-end' },
  title: { paddingHorizontal: spacing.sm, flexGrow: isLargeText ? 1 : 0 },
}));
