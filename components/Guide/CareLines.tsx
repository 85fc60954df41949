import { Icon, type IconName } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, Fields, Fill } from '@/components/ui/layout';
import { colors } from '@/components/ui/theme';
import type { GuideSpecies } from '@/types/guide';

const POISON_LOOKS = {
  deadly: { icon: 'skull-crossbones', title: 'Poison: can kill', color: colors.coralInk },
  harmful: { icon: 'alert', title: 'Poison: harmful', color: colors.amberInk },
  mild: { icon: 'alert-circle-outline', title: 'Poison: mild', color: colors.amberInk },
} as const;

// Saying nothing would read as "safe" beside the entries that warn.
const NO_RECORD = {
  icon: 'help-circle-outline',
  title: 'Poison: no record here',
  color: colors.muted,
  text: 'That does not rule out harm to pets or people, as the guide’s list is incomplete.',
} as const;

interface LineProps {
  icon: IconName;
  title: string;
  color: string;
  text: string;
}

const Line = ({ icon, title, color, text }: LineProps) => (
  <Fields>
    <Icon name={icon} color={color} />
    <Fill>
      <Label kind="strong" color={color}>
        {title}
      </Label>
      <Label kind="small">{text}</Label>
    </Fill>
  </Fields>
);

export const CareLines = ({ species: { dryText, poison } }: { species: GuideSpecies }) => (
  <Card>
    <Line icon="water-outline" title="Watering" color={colors.water} text={dryText} />
    <Line {...(poison ? { ...POISON_LOOKS[poison.severity], text: poison.text } : NO_RECORD)} />
  </Card>
);
