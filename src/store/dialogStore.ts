import { create } from 'zustand';
import { nextFrame } from '../utils/nextFrame';

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  choices: { answer: Answer; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
  /** A word that must be typed before any choice can be made. */
  safetyWord?: string;
}

interface DialogState {
  open?: { question: Question; close: (answer?: string) => void };
}

export const useDialogStore = create<DialogState>(() => ({}));

/** Resolves to the chosen answer, or to undefined when the viewer cancels. */
export function ask<Answer extends string>(
  question: Question<Answer>,
): Promise<Answer | undefined> {
  useDialogStore.getState().open?.close();
  return new Promise(resolve => {
    async function close(answer?: string) {
      useDialogStore.setState({ open: undefined });
      // The answer may close a screen, which iOS must not do while it is closing the dialog.
      await nextFrame();
      resolve(
        question.choices.find(choice => choice.answer === answer)?.answer,
      );
    }
    useDialogStore.setState({ open: { question, close } });
  });
}

/** Asks before something that loses data. */
export async function confirmLoss({
  label,
  ...question
}: Omit<Question, 'choices'> & { label: string }): Promise<boolean> {
  return (
    (await ask({
      ...question,
      choices: [{ answer: 'yes', label, isDestructive: true }],
    })) === 'yes'
  );
}
