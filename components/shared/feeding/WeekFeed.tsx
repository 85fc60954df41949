import { memo } from 'react';
import { Label } from '@/components/ui/Label';
import { Card, layout, Stack, Wrap } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotation } from '@/hooks/useNotation';
import type { WeekFeedState } from '@/hooks/useWeekFeed';
import { mixWaterText } from '@/rules/plans/mix';
import { weekText } from '@/rules/plans/planWeek';
import { capitalise, nameList } from '@/utils/wording';
import { DoseList } from './DoseList';
import { FeedText } from './FeedLabel';
import { MixAmounts } from './MixAmounts';

type CropMixProps = Omit<WeekFeedState['crops'][number], 'pours'> & {
  /** Given where the crop is one of several, and has a switch of its own. */
  setSwitches?: WeekFeedState['setSwitches'];
};

const CropMix = memo(function CropMix(props: CropMixProps) {
  const { crop, plan, week, doses, waterMl, isOn, isDue, text, setSwitches } = props;
  const { dosesPer } = plan;
  const notation = useNotation();
  const water = waterMl > 0 ? `, in ${mixWaterText(waterMl, dosesPer, notation)}` : '';
  return (
    <Stack style={setSwitches && layout.divided}>
      {setSwitches && (
        <SwitchRow
          label={`Feed ${crop.name}`}
          isOn={isOn}
          onChange={(switched) => setSwitches((others) => ({ ...others, [crop.id]: switched }))}
        />
      )}
      <Wrap>
        <FeedText isDue={isDue} text={text} />
        {isOn && week && <Label kind="small">{capitalise(weekText(week)) + water}:</Label>}
      </Wrap>
      {isOn && waterMl > 0 && <MixAmounts doses={doses} dosesPer={dosesPer} waterMl={waterMl} />}
      {isOn && waterMl === 0 && <DoseList doses={doses} dosesPer={dosesPer} />}
    </Stack>
  );
});

export function WeekFeed({
  feed: { crops, spansCrops, switchAll, setSwitches },
}: {
  feed: WeekFeedState;
}) {
  if (crops.length === 0) return null;
  const isOn = crops.some((cropFeed) => cropFeed.isOn);
  const due = crops.filter((cropFeed) => cropFeed.isDue).map(({ crop }) => crop);
  const shown = spansCrops ? crops.filter(({ waterMl }) => isOn && waterMl > 0) : crops;
  return (
    <Card>
      <SwitchRow label="With this week's feed" isOn={isOn} onChange={switchAll} />
      {shown.length === 0 && due.length > 0 && (
        <FeedText isDue text={`Feed due: ${nameList(due)}`} />
      )}
      {shown.map(({ pours, ...cropFeed }) => (
        <CropMix
          key={cropFeed.crop.id}
          {...cropFeed}
          setSwitches={spansCrops ? setSwitches : undefined}
        />
      ))}
    </Card>
  );
}
