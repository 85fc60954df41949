import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fill, layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, statusColors } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectDuePlants } from '@/redux/selectors/status';
import { count } from '@/utils/wording';

const needText = (plants: number, when: string) =>
  `${count(plants, 'plant needs', 'plants need')} water ${when}`;

export function DueBanner() {
  const now = useAppSelector((state) => selectDuePlants(state).now.length);
  const soon = useAppSelector((state) => selectDuePlants(state).soon.length);
  if (now + soon === 0) return null;
  return (
    <Tap
      onPress={() => router.navigate('/due')}
      style={[layout.card, layout.row, now > 0 ? styles.now : styles.soon]}
    >
      <Icon name="water-alert" size={28} color={statusColors[now > 0 ? 'now' : 'soon']} />
      <Fill>
        {now > 0 && (
          <Label kind="name" color={colors.coralInk}>
            {needText(now, 'now')}
          </Label>
        )}
        {soon > 0 && (
          <Label kind={now > 0 ? 'strong' : 'name'} color={colors.amberInk}>
            {needText(soon, 'soon')}
          </Label>
        )}
      </Fill>
      <Icon name="chevron-right" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  now: { backgroundColor: colors.coralPale },
  soon: { backgroundColor: colors.amberPale },
});
