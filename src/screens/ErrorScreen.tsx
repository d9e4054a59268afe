import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { HeroWash } from '../components/HeroWash';
import { Outcome } from '../components/Outcome';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { TextButton } from '../components/TextButton';
import { useBusy } from '../hooks/useBusy';
import { useEraseAll } from '../hooks/useEraseAll';
import { usePickBackup } from '../hooks/usePickBackup';
import { useApp } from '../store/AppProvider';
import { attempt } from '../store/feedback';
import { notify } from '../store/noticeStore';

export function ErrorScreen() {
  const { store, actions } = useApp();
  const failure = useStore(store.state, state => state.failure);
  const [tryAgain, isTrying] = useBusy(async () => {
    await store.load();
    if (store.state.getState().status === 'failed') {
      notify('Your library still can’t be opened', { tone: 'error' });
    }
  });
  const [exportRaw, isExporting] = useBusy(() =>
    attempt(actions.shareRawData, "Couldn't export — try again"),
  );
  const pickBackup = usePickBackup();
  const eraseAll = useEraseAll();
  return (
    <Screen backdrop={<HeroWash />}>
      <ScrollColumn>
        <Outcome
          isFailure
          title="Something went wrong"
          message={`${failure}\n\nNothing has been changed or deleted.`}
        />
        <Button label="Try again" isBusy={isTrying} onPress={tryAgain} />
        <Button
          look="outline"
          label="Export the raw data"
          isBusy={isExporting}
          onPress={exportRaw}
        />
        <Button look="outline" label="Restore a backup" onPress={pickBackup} />
        <TextButton label="Erase all data" color="danger" onPress={eraseAll} />
      </ScrollColumn>
    </Screen>
  );
}
