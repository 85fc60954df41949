import { Label } from '@/components/ui/Label';
import { Hint } from '@/components/ui/Notice';
import type { Crop, Plant } from '@/types/records';
import { nameList } from '@/utils/wording';

interface FeedExceptionsProps {
  leftOut: readonly Plant[];
  /** Given for a second feed. It is empty where the form holds one crop. */
  secondFeedFor?: readonly Crop[];
}

/** Who gets none of the week's feed, and who gets it twice. */
export function FeedExceptions({ leftOut, secondFeedFor }: FeedExceptionsProps) {
  const whose = secondFeedFor?.length ? ` for ${nameList(secondFeedFor)}` : '';
  return (
    <>
      {leftOut.length > 0 && (
        <Label kind="small">Left out, as no feed is due: {nameList(leftOut)}.</Label>
      )}
      {secondFeedFor && <Hint text={`Nothing is due${whose}, so this is a second feed.`} />}
    </>
  );
}
