import { useBusy } from '../../hooks/useBusy';
import { useStack } from '../../hooks/useStack';
import { attempt } from '../../store/feedback';
import type { Undo } from '../../store/libraryStore';
import { dismissAllNotices, notify } from '../../store/noticeStore';
import { Button } from '../Button';
import { Outcome } from '../Outcome';
import { Step } from './Step';

interface Props {
  title: string;
  message: string;
  undo?: Undo;
}

export function DoneStep({ title, message, undo }: Props) {
  const navigation = useStack();
  const [takeBack, isUndoing] = useBusy(async () => {
    if (undo && (await attempt(undo))) {
      dismissAllNotices();
      notify('Everything is back as it was');
      navigation.goBack();
    }
  });
  return (
    <Step
      buttons={
        <>
          <Button label="Done" onPress={navigation.popToTop} />
          {undo && (
            <Button
              look="outline"
              label="Undo"
              isBusy={isUndoing}
              onPress={takeBack}
            />
          )}
        </>
      }
    >
      <Outcome title={title} message={message} />
    </Step>
  );
}
