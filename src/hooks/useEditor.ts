import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { confirmLoss } from '../store/dialogStore';
import { attempt } from '../store/feedback';
import { useBusy } from './useBusy';
import { useFormScroll } from './useFormScroll';
import { useStack } from './useStack';

interface Steps<Output> {
  /** A last question before saving. */
  confirm?: (values: Output) => Promise<boolean>;
  save: (values: Output) => Promise<unknown>;
  close: () => void;
}

/** What every editor does: saves once, keeps the form if that fails, and asks before changes are thrown away. */
export function useEditor<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { confirm, save, close }: Steps<Output>,
) {
  const navigation = useStack();
  const scrollRef = useFormScroll();
  const isFinished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  /** Leaves without the question, once there is nothing left to lose. */
  function finish(leave = close) {
    isFinished.current = true;
    leave();
  }

  async function saveValid(values: Output) {
    // The screen can still be tapped while it slides away.
    if (isFinished.current || (confirm && !(await confirm(values)))) {
      return;
    }
    if (await attempt(() => save(values))) {
      finish();
    }
  }

  // A text field with an error takes the focus and so scrolls into view. The other fields lie at the top.
  const showErrors = () =>
    scrollRef.current?.scrollTo({ y: 0, animated: false });

  const [submit, isSaving] = useBusy(() =>
    form.handleSubmit(saveValid, showErrors)(),
  );

  return { submit, isSaving, finish, scrollRef };
}

export type Editor = ReturnType<typeof useEditor>;

const confirmDiscard = () =>
  confirmLoss({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    label: 'Discard',
    cancelLabel: 'Keep editing',
  });
