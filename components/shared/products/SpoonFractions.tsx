import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/layout';
import type { Measure } from '@/rules/plans/doseUnits';

interface SpoonFractionsProps {
  measure: Measure;
  text: string;
  onChange(text: string): void;
}

/** A number pad has no slash. A fraction follows the whole number that is in the field. */
export function SpoonFractions({ measure, text, onChange }: SpoonFractionsProps) {
  if (!measure.inTeaspoons) return null;
  const whole = /^\s*([1-9]\d*)(?![\d/])/.exec(text)?.[1] ?? '';
  return (
    <Row>
      {['¼', '½', '¾'].map((sign) => (
        <Chip key={sign} label={sign} onPress={() => onChange(whole + sign)} />
      ))}
    </Row>
  );
}
