import { memo } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Card, layout, Stack } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import type { WeekFeedState } from '@/hooks/useWeekFeed';
import { selectCrop } from '@/redux/selectors/records';
import type { Dose } from '@/rules/plans/dosing';
import { mixWaterText } from '@/rules/plans/mix';
import { weekText } from '@/rules/plans/planWeek';
import { cansFor } from '@/rules/plans/weekFeed';
import { capitalise, nameList } from '@/utils/wording';
import { DoseList } from './DoseList';
import { FeedExceptions } from './FeedExceptions';
import { FeedText } from './FeedLabel';
import { MixAmounts } from './MixAmounts';
import { StillGrowing } from './StillGrowing';

type CropFeed = WeekFeedState['crops'][number];
type CanProps = Pick<CropFeed, 'plan'> & { title: string; doses: readonly Dose[]; waterMl: number };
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

function OneCrop({ cropFeed }: { cropFeed: CropFeed }) {
  const { isOn, isDue, isWatered, text, week, plan, asked, leftOut } = cropFeed;
  const title = capitalise(weekText(week));
  const cans = cansFor([cropFeed]);
  const isForAll = cans.length === 1 && leftOut.length === 0;
  return (
    <>
      <FeedText isDue={isDue} text={text} />
      <FeedExceptions leftOut={leftOut} secondFeedFor={cropFeed.isSecondFeed ? [] : undefined} />
      {isOn && !isWatered && <Can title={title} plan={plan} doses={asked} waterMl={0} />}
      {cans.map(({ key, names, ...can }) => (
        <Can key={key} title={isForAll ? title : `${title}, for ${names}`} {...can} />
      ))}
    </>
  );
}

/** Each crop that gets water has a switch of its own, as their plans differ. */
function SeveralCrops({ crops, setSwitches, isOn: isAnyOn }: WeekFeedState & { isOn: boolean }) {
  const shown = crops.filter(({ isWatered }) => isAnyOn && isWatered);
  const due = crops.flatMap(({ isDue, crop }) => (isDue ? crop : []));
  const twice = shown.flatMap(({ isSecondFeed, crop }) => (isSecondFeed ? crop : []));
  return (
    <>
      {shown.length === 0 && due.length > 0 && (
        <FeedText isDue text={`Feed due: ${nameList(due)}`} />
      )}
      {shown.map(({ crop, isOn, isDue, text }) => (
        <CropSwitch key={crop.id} {...{ crop, isOn, isDue, text, setSwitches }} />
      ))}
      <FeedExceptions
        leftOut={shown.flatMap(({ leftOut }) => leftOut)}
        secondFeedFor={twice[0] && twice}
      />
      {cansFor(shown).map(({ key, names, ...can }) => (
        <Can key={key} title={names} {...can} />
      ))}
    </>
  );
}

const EndedFeed = memo(function EndedFeed({ cropId, day }: { cropId: string; day: string }) {
  const crop = useSelect(selectCrop, cropId);
  return crop?.planId ? <StillGrowing crop={crop} loggedDay={day} /> : null;
});

export function WeekFeed({ feed }: { feed: WeekFeedState }) {
  const { crops, cropIds, day } = feed;
  const isOn = crops.some((cropFeed) => cropFeed.isOn);
  return (
    <>
      {cropIds.map((id) => (
        <EndedFeed key={id} cropId={id} day={day} />
      ))}
      {crops[0] && (
        <Card>
          <SwitchRow label="With this week's feed" isOn={isOn} onChange={feed.switchAll} />
          {cropIds.length > 1 ? (
            <SeveralCrops {...feed} isOn={isOn} />
          ) : (
            <OneCrop cropFeed={crops[0]} />
          )}
        </Card>
      )}
    </>
  );
}
