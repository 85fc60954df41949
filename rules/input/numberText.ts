/** How the device writes numbers. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

/** Drops the noise that binary fractions leave: 3.3000000000000003 becomes 3.3. */
export const withoutFloatNoise = (value: number) => Number(value.toPrecision(14));

/** Ungrouped, for a field. Small values keep three digits, so that they never show as 0. */
export function fieldText(value: number, marks: NumberMarks, decimals = 6) {
  const needed = value > 0 && value < 1 ? 2 - Math.floor(Math.log10(value)) : 0;
  return value
    .toFixed(Math.min(Math.max(decimals, needed), 100))
    .replace(/\.0*$|(\.\d*?[1-9])0+$/, '$1')
    .replace('.', marks.decimal);
}

export const numberText = (value: number, marks: NumberMarks, decimals = 3) =>
  fieldText(value, marks, decimals).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, marks.group),
  );
