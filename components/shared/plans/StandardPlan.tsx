import { View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { doseText } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import type { GuideSpecies } from '@/types/guide';

export function StandardPlan({ species }: { species: GuideSpecies }) {
  const notation = useNotation();
  return (
    <>
      {species.standardPlan.map((row) => (
        <View key={`${row.product} ${row.weekFrom}`} style={layout.divided}>
          <Label kind="caption">{periodText(row)}</Label>
          <NamedValue name={row.product} value={doseText(row, notation)} />
        </View>
      ))}
      <Label kind="small" style={layout.divided}>
        One feeding a week, and plain water in weeks with none. Week 1 is sowing, planting or the
        season’s first new growth.
      </Label>
      <Label kind="small">
        This is model-written general guidance. A product’s label comes first.
      </Label>
    </>
  );
}
