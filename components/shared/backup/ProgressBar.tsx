import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/components/ui/theme';

export const ProgressBar = ({ title, percent }: { title: string; percent: number }) => (
  <View
    accessible
    role="progressbar"
    aria-label={title}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    style={styles.track}
  >
    <View style={[styles.done, { width: `${percent}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.small, backgroundColor: colors.border },
  done: { height: space.s, backgroundColor: colors.leafDark },
});
