import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GrowthStartField } from '@/components/shared/feeding/GrowthStartField';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { layout, Row } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { Hint } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/useNotation';
import { useSpring } from '@/hooks/useSpring';
import { useSelect } from '@/hooks/useStore';
import { selectProducts } from '@/redux/selectors/records';
import { selectRememberedBottle } from '@/redux/selectors/standardPlans';
import { growthStartFor } from '@/rules/crops/growthStart';
import { bottleDraft, checkBottle, type BottleDraft } from '@/rules/plans/bottleForm';
import { doseText } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import { ownFeedHint } from '@/rules/plans/ownFeed';
import { movedSpring, type StandardChoice } from '@/rules/plans/planChoice';
import { standardRows } from '@/rules/plans/standardCopy';
import type { GuideSpecies } from '@/types/guide';
import { BottleFields } from './BottleFields';

const FEEDS = [
  { label: 'Standard feed', value: false },
  { label: 'My own feed', value: true },
];

interface StandardPreviewProps {
  species: GuideSpecies;
  buttonLabel: string;
  onUse(choice: StandardChoice): void;
  /** Stands right above the button. */
  children?: ReactNode;
}

/** A standard plan as the grower would get it: in their feed, and from their spring. */
export function StandardPreview({ species, buttonLabel, onUse, children }: StandardPreviewProps) {
  const { standardPlan, growth } = species;
  const notation = useNotation();
  const products = useSelect(selectProducts);
  const remembered = useSelect(selectRememberedBottle);
  const spring = useSpring();
  const usualStart = growth && growthStartFor(growth, spring);
  const [isOwn = remembered !== null, setIsOwn] = useState<boolean>();
  const [growthStart = usualStart, setGrowthStart] = useState<string>();
  const [typed, setTyped] = useState<BottleDraft>();

  const draft = typed ?? bottleDraft(remembered, notation);
  const bottle = typed ? checkBottle(typed, notation).bottle : remembered;
  const ownFeed = (isOwn && bottle) || null;
  const hint = ownFeed && ownFeedHint(standardPlan, ownFeed);

  return (
    <>
      <Choices label="Feed" options={FEEDS} value={isOwn} onChange={setIsOwn} />
      {isOwn && (typed || !remembered) && <BottleFields draft={draft} onChange={setTyped} />}
      {isOwn && !typed && remembered && (
        <Row>
          <Label kind="small" style={layout.fill}>
            Doses are worked out for {draft.name}, {[draft.n, draft.p, draft.k].join('-')}.
          </Label>
          <Button label="Change" aria-label="Change feed" onPress={() => setTyped(draft)} />
        </Row>
      )}
      {standardRows(standardPlan, ownFeed, products).map((row, index) => (
        <View key={index} style={layout.divided}>
          <Label kind="caption">{periodText(row)}</Label>
          <NamedValue name={row.product} value={doseText(row, notation, ownFeed?.dosesPer)} />
        </View>
      ))}
      {hint && <Hint text={hint} />}
      <Label kind="small" style={layout.divided}>
        One feeding a week, and plain water in weeks with none. Week 1 is{' '}
        {growthStart ? 'the first new growth of each year' : 'sowing or planting'}. This is
        model-written general guidance. A product’s label comes first.
      </Label>
      {growthStart && <GrowthStartField value={growthStart} onChange={setGrowthStart} />}
      {children}
      <Button
        label={buttonLabel}
        tone="primary"
        disabled={isOwn && !bottle}
        onPress={() =>
          onUse({
            ...species,
            ownFeed,
            growthStart,
            spring: movedSpring(growth, growthStart, spring),
          })
        }
      />
      {isOwn && !bottle && (
        <Label kind="caption">Fill in your feed above, or choose the standard feed.</Label>
      )}
    </>
  );
}
