import { DayDoses } from '@/components/shared/feeding/DoseList';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectCropDay } from '@/redux/selectors/feeding';
import { weekText } from '@/rules/plans/planWeek';
import type { Crop, Plant } from '@/types/records';

/** The week of the plan that fills the form in, or why none does. */
export function DoseSource(props: { crop: Crop; plant?: Plant; day: string }) {
  const cropDay = useSelect(selectCropDay, props.crop, props.day);
  if (!cropDay) return null;
  if (cropDay.note || !cropDay.week) return <DayDoses day={cropDay} />;
  return (
    <Wrap>
      <FeedLabel {...props} />
      <Label kind="small">
        From {weekText(cropDay.week)} of {cropDay.plan.name}.
      </Label>
    </Wrap>
  );
}
