/** Returns the linear interpolation of `values` at a fractional `index`; values past the end are 0. */
export function interpolateValues(values: ArrayLike<number>, index: number): number {
  const lowerIndex = Math.floor(index);
  const lowerValue = values[lowerIndex] ?? 0;
  const upperValue = values[Math.ceil(index)] ?? 0;
  return lowerValue + (upperValue - lowerValue) * (index - lowerIndex);
}
