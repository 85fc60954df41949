import { memo } from 'react';
import { Heading, Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { Hint } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/useNotation';
import type { PastedPlan } from '@/rules/plans/pastedChart/chartPlan';
import {
  chartRemarks,
  doseSpanText,
  quotedList,
  weeksText,
} from '@/rules/plans/pastedChart/chartSummary';
import type { Chart } from '@/rules/plans/pastedChart/readChart';
import { count } from '@/utils/wording';

const MOST_LEFT_OUT = 20;
// The editor shows them all.
const MOST_PRODUCTS = 10;

interface ChartPreviewProps {
  chart: Chart;
  /** Absent until every unit is known. */
  plan: PastedPlan | undefined;
}

export const ChartPreview = memo(function ChartPreview({ chart, plan }: ChartPreviewProps) {
  const notation = useNotation();
  const { products, periods, leftOut } = chart;
  return (
    <>
      {chartRemarks(chart, plan).map((remark) => (
        <Hint key={remark} text={remark} />
      ))}
      <Heading kind="caption">{count(products.length, 'product')}</Heading>
      {products.slice(0, MOST_PRODUCTS).map((product) => (
        <NamedValue
          key={product.name}
          name={product.name}
          value={doseSpanText(product, notation)}
        />
      ))}
      {products.length > MOST_PRODUCTS && (
        <Label kind="small">And {products.length - MOST_PRODUCTS} more.</Label>
      )}
      <Stack style={layout.divided}>
        <Heading kind="caption">
          {periods[0]!.phaseName ? count(periods.length, 'phase') : 'No phases'}
        </Heading>
        {periods.map((period) => (
          <NamedValue
            key={period.phaseName}
            name={period.phaseName ?? 'From the crop’s start'}
            value={weeksText(period)}
          />
        ))}
      </Stack>
      {leftOut.length > 0 && (
        <Label kind="small" style={layout.divided}>
          Left out: {quotedList(leftOut, MOST_LEFT_OUT)}.
        </Label>
      )}
    </>
  );
});
