import { needColors } from '@/components/shared/plants/StatusIcon';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fill, layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectDuePlants } from '@/redux/selectors/status';
import { inDaysText } from '@/rules/watering/statusText';
import { openDuePlants } from '@/utils/routes';
import { count } from '@/utils/wording';

const needing = (plants: number) => count(plants, 'plant needs', 'plants need');

const LINES = [
  { need: 'now', ink: colors.coralInk, ground: colors.coralPale, icon: 'water-alert' },
  { need: 'soon', ink: colors.amberInk, ground: colors.amberPale, icon: 'water-alert' },
  { need: 'check', ink: colors.water, ground: colors.card, icon: 'magnify' },
] as const;

/** With nothing due it is a quiet way to the coming days, once there are several plants to plan for. */
export function DueBanner({ hasWatered }: { hasWatered: boolean }) {
  const due = useSelect(selectDuePlants);
  const lines = LINES.filter(({ need }) => due[need].length > 0);
  const [worst] = lines;
  if (!worst && !(hasWatered && due.comingDays.length > 1)) return null;
  return (
    <Tap
      onPress={openDuePlants}
      style={[layout.card, layout.row, worst && { backgroundColor: worst.ground }]}
    >
      {worst ? (
        <Icon name={worst.icon} size={28} color={needColors[worst.need]} />
      ) : (
        <Icon name="calendar-outline" />
      )}
      <Fill>
        {lines.map(({ need, ink }, index) => (
          <Label key={need} kind={index === 0 ? 'name' : 'strong'} color={ink}>
            {need === 'check'
              ? `${count(due.check.length, 'plant')} to check`
              : `${needing(due[need].length)} water ${need}`}
          </Label>
        ))}
        {!worst && (
          <Label kind="strong">
            Coming days: next plant {inDaysText(Math.min(...due.comingDays))}
          </Label>
        )}
      </Fill>
      <Icon name="chevron-right" />
    </Tap>
  );
}
