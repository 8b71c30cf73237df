import fc from 'fast-check';

import { checkAccentColor, SWATCH_COLORS } from './accentColors';
import { createArtworkTint, getTileGradient } from './artworkColors';
import { PALETTES } from './palettes';
import { resolveThemeColors } from './resolveThemeColors';

/** The WCAG 2 formula, written out so that the test does not rely on the colour library. */
function computeContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor]
    .map((color) => {
      const [red, green, blue] = color.match(/[0-9a-f]{2}/gi).map((digits) => {
        const channel = parseInt(digits, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
      });
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    })
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'accentContainer'],
  textSecondary: [...SURFACES, 'accentContainer'],
  accent: [...SURFACES, 'accentContainer'],
  error: [...SURFACES, 'errorContainer'],
  onAccentFill: ['accentFill'],
  background: ['text', 'accent'],
  inverseAccent: ['text'],
};

const findUnreadablePairs = (pairs) =>
  pairs.filter(([textColor, background]) => computeContrast(textColor, background) < 4.5);

const listThemePairs = (colors) =>
  Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textName, backgroundNames]) =>
    backgroundNames.map((backgroundName) => [colors[textName], colors[backgroundName]]),
  );

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const anyAccent = fc.oneof(anyColor, fc.constantFrom(...Object.values(SWATCH_COLORS)));
const PARAMETERS = { seed: 1, numRuns: 500 };

describe.each(Object.keys(PALETTES))('the %s theme', (theme) => {
  const resolveColors = (accentColor) => resolveThemeColors({ theme, accentColor }, false);

  test('has 4.5:1 for every text and background pair under any stored accent', () => {
    const property = fc.property(anyAccent, (accent) => {
      expect(findUnreadablePairs(listThemePairs(resolveColors(accent)))).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('has 4.5:1 for every text colour on the tint of any artwork', () => {
    const property = fc.property(anyAccent, anyColor, (accent, dominantColor) => {
      const colors = resolveColors(accent);
      const { gradient, surface } = createArtworkTint(dominantColor, colors, theme);
      const pairs = [colors.text, colors.textSecondary, colors.accent, colors.error].flatMap(
        (textColor) => [gradient, surface].map((background) => [textColor, background]),
      );
      expect(findUnreadablePairs(pairs)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('uses an accepted accent unchanged', () => {
    const acceptedColor = anyColor.filter((color) => !checkAccentColor(color, PALETTES[theme]));
    const property = fc.property(acceptedColor, (color) => resolveColors(color).accent === color);
    expect(fc.check(property, PARAMETERS).failed).toBe(false);
  });

  test('accepts the shade that it offers for a refused accent', () => {
    const property = fc.property(anyColor, (color) => {
      const shade = checkAccentColor(color, PALETTES[theme])?.readableShade ?? color;
      expect(checkAccentColor(shade, PALETTES[theme])).toBeUndefined();
    });
    fc.assert(property, PARAMETERS);
  });
});

test('text on any gradient tile has 4.5:1 on both stops', () => {
  const property = fc.property(fc.string(), (seedText) => {
    const pairs = getTileGradient(seedText).map((stop) => [PALETTES.light.onTile, stop]);
    expect(findUnreadablePairs(pairs)).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});
