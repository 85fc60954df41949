import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { openQuestion, watchQuestions } from '@/utils/dialog';

export function DialogHost() {
  const question = useSyncExternalStore(watchQuestions, openQuestion);
  if (!question) return null;
  const { title, message, choices, isCompact, cancelLabel = 'Cancel', answer } = question;
  return (
    <Dialog title={title} onClose={() => answer()}>
      {message ? <Label>{message}</Label> : null}
      <View style={isCompact ? layout.wrap : styles.list}>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            label={choice.label}
            tone={choice.isDestructive ? 'danger' : 'plain'}
            onPress={() => answer(choice)}
            style={isCompact && styles.compact}
          />
        ))}
      </View>
      <Button label={cancelLabel} onPress={() => answer()} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m },
  compact: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: space.xs },
});
