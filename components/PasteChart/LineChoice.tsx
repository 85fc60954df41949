import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fill, layout, Row, Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors } from '@/components/ui/theme';
import { lineUnitText, printedDoses } from '@/rules/plans/pastedChart/chartSummary';
import { lacksUnit, type ChartChoices, type SettledChart } from '@/rules/plans/pastedChart/choices';
import { UnitChoice } from './UnitChoice';

interface LineChoiceProps {
  line: SettledChart['lines'][number];
  offer: SettledChart['offer'];
  onChoose(choice: ChartChoices['lines'][number]): void;
}

export function LineChoice({ line, offer, onChoose }: LineChoiceProps) {
  const { name, isTicked, doubt, fault } = line;
  const [isOpen, setIsOpen] = useState(false);
  const amounts = fault ? 'Cannot be read' : printedDoses(line);
  const unit = lacksUnit(line) ? 'Unit?' : lineUnitText(line);
  const hasUnit = isTicked && !fault;
  return (
    <Stack style={layout.divided}>
      <Row>
        <Tap
          role="checkbox"
          aria-checked={isTicked}
          aria-label={`${name}: ${amounts}`}
          onPress={() => onChoose({ isTicked: !isTicked })}
          style={[layout.row, layout.fill]}
        >
          <Icon
            name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isTicked ? colors.leafDark : colors.muted}
          />
          <Fill>
            <Label kind={isTicked ? 'name' : 'body'} color={isTicked ? undefined : colors.muted}>
              {name}
            </Label>
            <Label
              kind="small"
              numberOfLines={3}
              color={fault && isTicked ? colors.coralDark : undefined}
            >
              {amounts}
            </Label>
          </Fill>
        </Tap>
        {hasUnit && (
          <Button
            label={unit}
            aria-label={`Unit of ${name}: ${unit}`}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </Row>
      {hasUnit && doubt && <Label kind="small">The chart says “{doubt}”.</Label>}
      {hasUnit && (isOpen || (doubt && lacksUnit(line))) && (
        <UnitChoice
          {...offer}
          label={`Unit of ${name}`}
          chosen={unit}
          onChoose={(chosen) => {
            onChoose({ unit: chosen });
            setIsOpen(false);
          }}
        />
      )}
    </Stack>
  );
}
