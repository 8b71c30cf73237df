import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { createStyles } from '../../../theme/createStyles';

/** A section label, with an optional button at its end. */
export function ListHeading({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ButtonRow justify="space-between" style={styles.heading}>
      <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.text}>
        {text}
      </AppText>
      {children}
    </ButtonRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  text: { paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
