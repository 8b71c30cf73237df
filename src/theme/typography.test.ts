import { createTypography, resolveTextScale } from './typography';

test.each([
  [1.5, 1, 1.5],
  [1.2, 1.5, 1.8],
  [2, 1.5, 2],
  [1, 2.4, 2.4],
  [2, 2.4, 2.4],
])('resolveTextScale(setting=%d, system=%d) is %d', (settingScale, systemScale, expected) => {
  expect(resolveTextScale(settingScale, systemScale)).toBeCloseTo(expected);
});

test('a text scale of 2 doubles the body size', () => {
  expect(createTypography('inter', 2).body.fontSize).toBe(30);
});

test.each(['inter', 'dyslexia'])(
  'no %s style sets fontWeight, which Android mishandles',
  (typeface) => {
    const styles = Object.values(createTypography(typeface, 1));
    expect(styles.filter((style) => style.fontWeight)).toEqual([]);
  },
);
