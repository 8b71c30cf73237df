import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows under a section label. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <Card hasDividers>{children}</Card>
      {footnote && (
        <AppText variant="subtitle" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs + 2 },
}));
