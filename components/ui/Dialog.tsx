import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Heading } from './Label';
import { colors, radius, shadow, space } from './theme';

interface DialogProps {
  title: string;
  /** Android's back button, or a browser's Escape. */
  onClose(): void;
  children: ReactNode;
}

/** A centred card over everything, open for as long as it is rendered. */
export const Dialog = ({ title, onClose, children }: DialogProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onClose}
  >
    <View style={styles.dim}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <Heading kind="title">{title}</Heading>
        {children}
      </ScrollView>
    </View>
  </Modal>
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
