import { ScrollView, StyleSheet, View } from 'react-native';
import { Heading } from './Label';
import { Overlay, type OverlayProps } from './Overlay';
import { colors, radius, shadow, space } from './theme';

/** A centred card over everything, open for as long as it is rendered. */
export const Dialog = ({ title, onClose, children }: OverlayProps) => (
  <Overlay title={title} onClose={onClose}>
    <View style={styles.dim}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <Heading kind="title">{title}</Heading>
        {children}
      </ScrollView>
    </View>
  </Overlay>
);

const styles = StyleSheet.create({
  dim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.dim,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.white,
    boxShadow: shadow.floating,
  },
  content: { padding: space.l, gap: space.m },
});
