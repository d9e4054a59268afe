import type { PropsWithChildren } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { attempt } from '../../store/feedback';
import { dismissAllNotices } from '../../store/noticeStore';
import { nextFrame } from '../../utils/nextFrame';
import { Button } from '../Button';
import { Step } from './Step';

interface Props {
  label: string;
  /** The write. If it fails, the step stays as it is. */
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
  disabled?: boolean;
}

export function ConfirmStep({
  label,
  onConfirm,
  onCancel,
  disabled,
  children,
}: PropsWithChildren<Props>) {
  const [confirm, isBusy] = useBusy(async () => {
    dismissAllNotices();
    await nextFrame();
    await attempt(onConfirm);
  });
  return (
    <Step
      buttons={
        <>
          <Button
            label={label}
            isBusy={isBusy}
            disabled={disabled}
            onPress={confirm}
          />
          <Button
            look="outline"
            label="Cancel"
            disabled={isBusy}
            onPress={onCancel}
          />
        </>
      }
    >
      {children}
    </Step>
  );
}
