import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Row, Stack } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { colors, radius, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { numberText } from '@/rules/input/numberText';
import type { GardenCounts, RestoreOffer } from '@/types/backup';
import { instantText } from '@/utils/timeText';
import { count } from '@/utils/wording';

const LINES: [string, keyof GardenCounts][] = [
  ['Crops', 'crops'],
  ['Plants', 'plants'],
  ['Log entries', 'waterings'],
  ['Feedings', 'feedings'],
  ['Plans', 'plans'],
  ['Photos', 'photos'],
];

const lossText = ({ records, photos }: RestoreOffer['damage']) =>
  [records && count(records, 'record'), photos && count(photos, 'photo')]
    .filter(Boolean)
    .join(' and ');

export function RestoreSummary({ savedAt, inBackup, present, damage }: RestoreOffer) {
  const today = useSelect(selectToday);
  const marks = useNotation();
  const loss = lossText(damage);
  return (
    <>
      <Label>Saved on {instantText(savedAt, today)}.</Label>
      <Stack style={styles.table}>
        <Row aria-hidden>
          <Label style={styles.name} />
          {['In the copy', 'Here now'].map((title) => (
            <Label key={title} kind="caption" style={styles.figure}>
              {title}
            </Label>
          ))}
        </Row>
        {LINES.map(([name, key]) => {
          const [saved, now] = [inBackup, present].map((counts) => numberText(counts[key], marks));
          return (
            <Row
              key={key}
              accessible
              role="group"
              aria-label={`${name}: ${saved} in the copy, ${now} here now`}
            >
              <Label kind="small" style={styles.name}>
                {name}
              </Label>
              <Label kind="strong" style={styles.figure}>
                {saved}
              </Label>
              <Label kind="small" style={styles.figure}>
                {now}
              </Label>
            </Row>
          );
        })}
      </Stack>
      {loss ? <Hint text={`This copy is damaged: ${loss} in it cannot be read.`} /> : null}
      <Label>It replaces everything here. This cannot be undone.</Label>
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
  name: { flex: 9 },
  figure: { flex: 8, textAlign: 'right' },
});
