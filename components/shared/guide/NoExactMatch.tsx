import { Hint } from '@/components/ui/Notice';

export const NoExactMatch = () => (
  <Hint
    title="No exact match"
    text="These are other plants with a similar name. Their care and poison notes may not hold for yours. For a cultivar, type the plant’s name alone."
  />
);
