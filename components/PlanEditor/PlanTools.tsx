import { useState } from 'react';
import { MixButton } from '@/components/shared/feeding/MixButton';
import { Button } from '@/components/ui/Button';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import type { CropPosition } from '@/rules/crops/phases';
import { rowDraft, type ValidPlanRow, type RowDraft } from '@/rules/plans/planForm';
import type { GuideSpecies } from '@/types/guide';
import { newId } from '@/utils/newId';
import { ScaleTool, ShiftTool, type ToolProps } from './AdaptTools';

interface PlanToolsProps extends ToolProps {
  readRows: readonly ValidPlanRow[];
  standard: GuideSpecies | undefined;
  position: CropPosition | undefined;
}

export function PlanTools({ rows, readRows, standard, position, onAdapt }: PlanToolsProps) {
  const notation = useNotation();
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0 && !standard) return null;

  const reset = ({ standardPlan }: GuideSpecies) =>
    onAdapt(
      'Reset to the standard plan',
      standardPlan.map((row): RowDraft => rowDraft(row, newId(), notation)),
    );

  return (
    <>
      <Wrap>
        <MixButton rows={readRows} position={position} disabled={readRows.length < rows.length} />
        <Button
          label="Adapt"
          icon={isOpen ? 'chevron-up' : 'tune-variant'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={layout.grow}
        />
      </Wrap>
      {isOpen && (
        <Card>
          <ScaleTool rows={rows} onAdapt={onAdapt} />
          <ShiftTool rows={rows} onAdapt={onAdapt} />
          {standard && (
            <Button label="Reset to standard" icon="restore" onPress={() => reset(standard)} />
          )}
        </Card>
      )}
    </>
  );
}
