import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';

export type SheetOption = MenuRowProps & {
  onPress: () => void;
  /** For an option that replaces the sheet with another one. */
  keepsOpen?: boolean;
};

interface OptionsSheetProps {
  title: string;
  subtitle?: string;
  /** The 48 dp artwork of the item that the options act on. */
  leading?: ReactNode;
  /** `false` entries are skipped, so that an option can be conditional. */
  options: readonly (SheetOption | false)[];
  onClose: () => void;
  /** Called after an option that closed the sheet has run. */
  onOptionDone?: () => void;
}

/** A menu. Choosing an option closes the sheet and then runs the option. */
export function OptionsSheet(props: OptionsSheetProps): ReactNode {
  const { title, subtitle, leading, options, onClose, onOptionDone } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();

  function chooseOption(option: SheetOption): void {
    if (option.keepsOpen) return option.onPress();
    onClose();
    option.onPress();
    onOptionDone?.();
  }

  const header = (
    <>
      <View style={styles.header}>
        {!isLargeText && leading}
        <View style={styles.texts}>
          <AppText variant="header" role="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="subtitle" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <Divider bold />
    </>
  );

  return (
    <Sheet title={title} header={header} onClose={onClose}>
      {options.map(
        (option) =>
          option && <MenuRow key={option.label} {...option} onPress={() => chooseOption(option)} />,
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1 },
}));
