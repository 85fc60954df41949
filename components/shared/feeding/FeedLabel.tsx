import { Label } from '@/components/ui/Label';
import { colors } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectFeedState } from '@/redux/selectors/feeding';
import type { Crop, Plant } from '@/types/records';

export const FeedText = ({ isDue, text }: { isDue: boolean; text: string }) => (
  <Label kind={isDue ? 'strong' : 'small'} color={isDue ? colors.amberInk : undefined}>
    {text}
  </Label>
);

/** "Feed due" or "Fed on Tuesday", for a crop or one of its plants. Nothing if no feed is asked. */
export function FeedLabel({ crop, plant, day }: { crop: Crop; plant?: Plant; day?: string }) {
  const fed = useSelect(selectFeedState, crop, plant && [plant], day);
  return fed && <FeedText isDue={fed.isDue} text={fed.text} />;
}
