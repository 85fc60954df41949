// Our own dialogs, because `Alert.alert` does nothing in a browser.
import { Keyboard } from 'react-native';

interface Choice {
  label: string;
  isDestructive?: boolean;
}

interface Question<Option extends Choice = Choice> {
  title: string;
  message?: string;
  choices: readonly Option[];
  /** The choices are short, and stand side by side. */
  isCompact?: boolean;
  cancelLabel?: string;
}

type OpenQuestion = Question & { answer(choice?: Choice): void };

let open: OpenQuestion | null = null;
let notify = () => {};

export const openQuestion = () => open;

export function watchQuestions(listener: () => void) {
  notify = listener;
  return () => void (notify = () => {});
}

/** Gives back the choice that was picked, with whatever else it holds, or nothing on Cancel. */
export function ask<const Option extends Choice>(question: Question<Option>) {
  open?.answer();
  Keyboard.dismiss();
  return new Promise<Option | undefined>((resolve) => {
    const asked: OpenQuestion = {
      ...question,
      answer(choice) {
        resolve(choice as Option | undefined);
        // A follow-up question takes over this dialog, so the screen does not flash between them.
        setTimeout(() => {
          if (open === asked) open = null;
          notify();
        });
      },
    };
    open = asked;
    notify();
  });
}

export const confirm = async (label: string, question: Omit<Question, 'choices'>) =>
  Boolean(await ask({ ...question, choices: [{ label, isDestructive: true }] }));

type Action = Choice & { run(): unknown };

/** What a long press on a row offers. */
export async function offerActions(title: string, choices: Action[]) {
  (await ask({ title, choices }))?.run();
}
