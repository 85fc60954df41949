import { useSyncExternalStore } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { colors, radius, shadow, space } from '@/components/ui/theme';
import { openQuestion, watchQuestions } from '@/utils/dialog';

export function DialogHost() {
  const question = useSyncExternalStore(watchQuestions, openQuestion);
  if (!question) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer()}
    >
      <View style={styles.dim}>
        <ScrollView style={styles.card} contentContainerStyle={[layout.page, styles.content]}>
          <Heading kind="title">{title}</Heading>
          {message ? <Label>{message}</Label> : null}
          {choices.map((choice) => (
            <Button
              key={choice.label}
              label={choice.label}
              tone={choice.isDestructive ? 'danger' : 'plain'}
              onPress={() => answer(choice)}
            />
          ))}
          <Button label={cancelLabel} onPress={() => answer()} />
        </ScrollView>
      </View>
    </Modal>
  );
}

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
