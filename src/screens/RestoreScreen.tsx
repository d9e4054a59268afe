import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Outcome } from '../components/Outcome';
import { Sheet } from '../components/Sheet';
import { BackupComparison } from '../components/transfer/BackupComparison';
import { ConfirmStep } from '../components/transfer/ConfirmStep';
import { DoneStep } from '../components/transfer/DoneStep';
import { Step } from '../components/transfer/Step';
import { colors } from '../constants/theme';
import { usePickBackup } from '../hooks/usePickBackup';
import type { ScreenProps } from '../navigation/types';
import { useActions } from '../store/AppProvider';
import { OPEN_FAILED } from '../store/feedback';
import { useHandoverStore } from '../store/handoverStore';
import type { Undo } from '../store/libraryStore';
import { readBackup, type Backup } from '../transfer/backup';
import { formatEntries, plural } from '../utils/format';
import { explain } from '../utils/ViewerError';

type Stage =
  | { name: 'reading' }
  | { name: 'refused'; message: string }
  | { name: 'comparing'; backup: Backup }
  | { name: 'restored'; message: string; undo?: Undo };

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const actions = useActions();
  const pickBackup = usePickBackup();
  const file = useHandoverStore(state => state.backupFile);
  const [stage, setStage] = useState<Stage>({ name: 'reading' });

  useEffect(() => {
    if (file) {
      setStage({ name: 'reading' });
      readBackup(file).then(
        backup => setStage({ name: 'comparing', backup }),
        error =>
          setStage({ name: 'refused', message: explain(error, OPEN_FAILED) }),
      );
    }
  }, [file]);

  async function restore(backup: Backup) {
    const { titles, entries } = backup.library;
    const message = `This phone now holds ${plural(titles.length, 'title')} and ${formatEntries(entries.length)}.`;
    setStage({
      name: 'restored',
      message,
      undo: await actions.restore(backup),
    });
  }

  return (
    <Sheet title="Restore a backup">
      {stage.name === 'reading' && (
        <ActivityIndicator
          aria-label="Reading the backup"
          size="large"
          color={colors.accent}
          style={styles.reading}
        />
      )}
      {stage.name === 'refused' && (
        <Step
          buttons={<Button label="Choose another file" onPress={pickBackup} />}
        >
          <Outcome
            isFailure
            title="Nothing was changed"
            message={stage.message}
          />
        </Step>
      )}
      {stage.name === 'comparing' && (
        <ConfirmStep
          label="Restore"
          onConfirm={() => restore(stage.backup)}
          onCancel={navigation.goBack}
        >
          <BackupComparison backup={stage.backup} />
        </ConfirmStep>
      )}
      {stage.name === 'restored' && (
        <DoneStep
          title="Backup restored"
          message={stage.message}
          undo={stage.undo}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { paddingVertical: 80 },
});
