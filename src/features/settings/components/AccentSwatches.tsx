import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { type SwatchName, SWATCH_COLORS } from '../../../theme/accentColors';
import { createStyles } from '../../../theme/createStyles';
import { resolveThemeColors } from '../../../theme/resolveThemeColors';
import { useTheme } from '../../../theme/useTheme';
import { ColorDot } from './ColorDot';

const SWATCH_KEYS: Record<SwatchName, TranslationKey> = {
  default: 'settings.swatchDefault',
  blue: 'settings.swatchBlue',
  indigo: 'settings.swatchIndigo',
  purple: 'settings.swatchPurple',
  pink: 'settings.swatchPink',
  red: 'settings.swatchRed',
  orange: 'settings.swatchOrange',
  yellow: 'settings.swatchYellow',
  teal: 'settings.swatchTeal',
  grey: 'settings.swatchGrey',
};

/** Each swatch shows the readable shade that the current theme derives from it. */
export function AccentSwatches({
  onSelect,
}: {
  onSelect: (color: string | null) => void;
}): ReactNode {
  const styles = useStyles();
  const { colorScheme, isDark, touchTarget } = useTheme();
  const { translate } = useTranslator();
  const selectedColor = useSetting('accentColor');
  return (
    <View role="radiogroup" aria-label={translate('settings.suggested')} style={styles.grid}>
      {(Object.keys(SWATCH_COLORS) as SwatchName[]).map((name) => {
        const accentColor = SWATCH_COLORS[name];
        const isSelected = accentColor === selectedColor;
        const { accent } = resolveThemeColors({ theme: colorScheme, accentColor }, isDark);
        return (
          <View key={name} style={styles.cell}>
            <Touchable
              role="radio"
              label={translate(SWATCH_KEYS[name])}
              aria-checked={isSelected}
              feedback="scale"
              style={styles.swatch}
              onPress={() => onSelect(accentColor)}
            >
              <ColorDot color={accent} size={touchTarget}>
                {isSelected && <Icon name="checkmark" color="background" />}
              </ColorDot>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  cell: { width: '20%', alignItems: 'center' },
  swatch: { borderRadius: radius.pill },
}));
