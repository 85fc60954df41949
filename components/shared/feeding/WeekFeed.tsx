import { memo } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Card, layout, Stack } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotation } from '@/hooks/useNotation';
import type { WeekFeedState } from '@/hooks/useWeekFeed';
import { mixWaterText } from '@/rules/plans/mix';
import { weekText } from '@/rules/plans/planWeek';
import { cansFor } from '@/rules/plans/weekFeed';
import { capitalise, nameList } from '@/utils/wording';
import { DoseList } from './DoseList';
import { FeedText } from './FeedLabel';
import { MixAmounts } from './MixAmounts';

type CropFeed = WeekFeedState['crops'][number];
type CanProps = Pick<CropFeed, 'plan' | 'doses' | 'waterMl'> & { title: string };
type CropSwitchProps = Pick<CropFeed, 'crop' | 'isOn' | 'isDue' | 'text'> &
  Pick<WeekFeedState, 'setSwitches'>;

const Can = memo(function Can({ title, plan: { dosesPer }, doses, waterMl }: CanProps) {
  const notation = useNotation();
  return (
    <Stack style={layout.divided}>
      <Label kind="caption">
        {waterMl > 0 ? `${title}: mix into ${mixWaterText(waterMl, dosesPer, notation)}` : title}
      </Label>
      {waterMl > 0 ? (
        <MixAmounts doses={doses} dosesPer={dosesPer} waterMl={waterMl} />
      ) : (
        <DoseList doses={doses} dosesPer={dosesPer} />
      )}
    </Stack>
  );
});

const CropSwitch = memo(function CropSwitch({ crop, isOn, setSwitches, ...fed }: CropSwitchProps) {
  return (
    <View style={layout.divided}>
      <SwitchRow
        label={`Feed ${crop.name}`}
        isOn={isOn}
        onChange={(switched) => setSwitches((others) => ({ ...others, [crop.id]: switched }))}
      />
      <FeedText {...fed} />
    </View>
  );
});

const OneCrop = ({ isOn, isDue, text, week, plan, doses, waterMl }: CropFeed) => (
  <>
    <FeedText isDue={isDue} text={text} />
    {isOn && week && <Can title={capitalise(weekText(week))} {...{ plan, doses, waterMl }} />}
  </>
);

/** Each crop that gets water has a switch of its own, as their plans differ. */
function SeveralCrops({ crops, setSwitches, isOn: isAnyOn }: WeekFeedState & { isOn: boolean }) {
  const shown = crops.filter(({ waterMl }) => isAnyOn && waterMl > 0);
  const due = crops.flatMap(({ isDue, crop }) => (isDue ? crop : []));
  return (
    <>
      {shown.length === 0 && due.length > 0 && (
        <FeedText isDue text={`Feed due: ${nameList(due)}`} />
      )}
      {shown.map(({ crop, isOn, isDue, text }) => (
        <CropSwitch key={crop.id} {...{ crop, isOn, isDue, text, setSwitches }} />
      ))}
      {cansFor(shown).map(({ crop, names, plan, doses, waterMl }) => (
        <Can key={crop.id} title={names} {...{ plan, doses, waterMl }} />
      ))}
    </>
  );
}

export function WeekFeed({ feed }: { feed: WeekFeedState }) {
  const [first] = feed.crops;
  if (!first) return null;
  const isOn = feed.crops.some((cropFeed) => cropFeed.isOn);
  return (
    <Card>
      <SwitchRow label="With this week's feed" isOn={isOn} onChange={feed.switchAll} />
      {feed.spansCrops ? <SeveralCrops {...feed} isOn={isOn} /> : <OneCrop {...first} />}
    </Card>
  );
}
