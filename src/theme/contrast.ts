import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

/** WCAG level AA for text. */
export const MIN_TEXT_CONTRAST = 4.5;

export function getLowestContrast(color: string, otherColors: readonly string[]): number {
  return Math.min(...otherColors.map((otherColor) => colord(color).contrast(otherColor)));
}

export function setLightness(color: string, lightness: number): string {
  return colord({ ...colord(color).toHsl(), l: lightness }).toHex();
}

/**
 * Returns the shade of `color`'s hue that is nearest in lightness and contrasts at least 4.5:1
 * with each of `otherColors`, which must be all light or all dark.
 */
export function findReadableShade(color: string, otherColors: readonly string[]): string {
  const isReadable = (shade: string): boolean =>
    getLowestContrast(shade, otherColors) >= MIN_TEXT_CONTRAST;
  if (isReadable(color)) return color;

  const lightness = colord(color).toHsl().l;
  for (let distance = 1; distance <= 100; distance += 1) {
    const shades = [lightness - distance, lightness + distance].map((shadeLightness) =>
      setLightness(color, shadeLightness),
    );
    const readableShade = shades.find(isReadable);
    if (readableShade) return readableShade;
  }
  throw new RangeError(`No shade of color=${color} is readable on otherColors=${otherColors}`);
}
