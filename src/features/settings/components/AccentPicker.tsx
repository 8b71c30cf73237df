import { colord } from 'colord';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useServices } from '../../../components/ServicesContext';
import { Slider } from '../../../components/Slider';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../components/useTranslator';
import {
  checkAccentColor,
  getHueTrack,
  getLightnessTrack,
  parseHexColor,
} from '../../../theme/accentColors';
import { MIN_TEXT_CONTRAST } from '../../../theme/contrast';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { ColorDot } from './ColorDot';

const MAX_HUE = 359;
const MIN_PICKER_SATURATION = 70;

/** Applies a readable colour at once, and explains why an unreadable one is refused. */
export function AccentPicker(): ReactNode {
  const styles = useStyles();
  const { colors, iconSize, touchTarget } = useTheme();
  const { settings } = useServices();
  const { translate, formatNumber } = useTranslator();
  const [hsl, setHsl] = useState(colord(colors.accent).toHsl());
  const [hexText, setHexText] = useState(colors.accent.toUpperCase());
  const [isEditing, setEditing] = useState(false);
  const typedColor = parseHexColor(hexText);
  const refusal = typedColor && checkAccentColor(typedColor, colors);
  const pickedColor = typedColor ?? colord(hsl).toHex();

  function applyIfReadable(accentColor: string): void {
    if (!checkAccentColor(accentColor, colors)) void settings.updateSettings({ accentColor });
  }

  function changeHexText(text: string): void {
    setHexText(text);
    const color = parseHexColor(text);
    if (!color) return;
    setHsl(colord(color).toHsl());
    applyIfReadable(color);
  }

  function previewHsl(changes: { h: number } | { l: number }): string {
    // A grey has no hue to move, so the hue slider gives it colour.
    const s = 'h' in changes ? Math.max(hsl.s, MIN_PICKER_SATURATION) : hsl.s;
    const nextHsl = { ...hsl, s, ...changes };
    const color = colord(nextHsl).toHex().toUpperCase();
    setHsl(nextHsl);
    setHexText(color);
    return color;
  }

  return (
    <View style={styles.picker}>
      <View>
        <Slider
          label={translate('settings.hue')}
          value={hsl.h}
          minimum={0}
          maximum={MAX_HUE}
          step={1}
          increment={10}
          valueText={`${formatNumber(hsl.h)}°`}
          gradient={{ trackColors: getHueTrack(), thumbColor: pickedColor }}
          onChange={(h) => previewHsl({ h })}
          onCommit={(h) => applyIfReadable(previewHsl({ h }))}
        />
        <Slider
          label={translate('settings.lightness')}
          value={hsl.l}
          minimum={0}
          maximum={100}
          step={1}
          increment={5}
          valueText={formatNumber(hsl.l / 100, { style: 'percent' })}
          gradient={{ trackColors: getLightnessTrack(hsl), thumbColor: pickedColor }}
          onChange={(l) => previewHsl({ l })}
          onCommit={(l) => applyIfReadable(previewHsl({ l }))}
        />
      </View>
      <View style={styles.hexRow}>
        <View style={styles.hexField}>
          <TextField
            label={translate('settings.hexCode')}
            value={hexText}
            errorMessage={typedColor || isEditing ? undefined : translate('settings.hexInvalid')}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={changeHexText}
            onFocus={() => setEditing(true)}
            onBlur={() => setEditing(false)}
          />
        </View>
        <ColorDot color={pickedColor} size={touchTarget} />
      </View>
      {refusal && (
        <>
          <Banner
            isError
            icon="alert-circle"
            title={translate('settings.accentRefused')}
            message={translate('settings.accentContrast', {
              ratio: Math.floor(refusal.contrastRatio * 10) / 10,
              minimum: MIN_TEXT_CONTRAST,
            })}
          />
          <Button
            label={translate('settings.useReadableShade')}
            onPress={() => changeHexText(refusal.readableShade.toUpperCase())}
          >
            <ColorDot color={refusal.readableShade} size={iconSize.trailing} />
          </Button>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  picker: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  hexRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  hexField: { flex: 1 },
}));
