import { sameName } from '@/rules/input/fields';

export const withProductRenamed = <Line extends { product: string }>(
  lines: readonly Line[],
  from: string,
  to: string,
) => lines.map((line) => (sameName(line.product, from) ? { ...line, product: to } : line));
