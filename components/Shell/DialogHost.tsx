import { useSyncExternalStore } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import { openQuestion, watchQuestions } from '@/utils/dialog';

export function DialogHost() {
  const question = useSyncExternalStore(watchQuestions, openQuestion);
  if (!question) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Dialog title={title} onClose={() => answer()}>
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
    </Dialog>
  );
}
