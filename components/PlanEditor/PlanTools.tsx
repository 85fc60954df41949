import type { ComponentProps } from 'react';
import { MixButton } from '@/components/shared/feeding/MixButton';
import { Button } from '@/components/ui/Button';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { phasesOf } from '@/rules/plans/chart/storedPhases';
import type { GuideSpecies } from '@/types/guide';
import { ScaleTool, ShiftTool } from './AdaptTools';
import { StandardTools } from './StandardTools';
import type { PlanDraft } from './usePlanDraft';

interface PlanToolsProps {
  draft: PlanDraft;
  crops: ComponentProps<typeof MixButton>['crops'];
  standard: GuideSpecies | undefined;
  isAdapting: boolean;
  onAdapting(isAdapting: boolean): void;
}

export function PlanTools({ draft, crops, standard, isAdapting, onAdapting }: PlanToolsProps) {
  const { doses, rows } = draft;
  if (doses.rows.length === 0 && !standard) return null;
  return (
    <>
      <Wrap>
        <MixButton
          rows={rows}
          phases={phasesOf(doses)}
          dosesPer={doses.dosesPer}
          crops={crops}
          disabled={rows.length < doses.rows.length}
        />
        <Button
          label="Adapt"
          icon={isAdapting ? 'chevron-up' : 'tune-variant'}
          aria-expanded={isAdapting}
          onPress={() => onAdapting(!isAdapting)}
          style={layout.grow}
        />
      </Wrap>
      {isAdapting && (
        <Card>
          <ScaleTool draft={draft} />
          <ShiftTool draft={draft} />
          {standard && <StandardTools draft={draft} standardPlan={standard.standardPlan} />}
        </Card>
      )}
    </>
  );
}
