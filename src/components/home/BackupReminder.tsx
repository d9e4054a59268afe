import {
  entriesSinceBackup,
  needsBackupReminder,
} from '../../domain/backupStatus';
import { useSaveFile } from '../../hooks/useSaveFile';
import { useActions } from '../../store/AppProvider';
import { attempt } from '../../store/feedback';
import { useLibrary } from '../../store/LibraryProvider';
import { formatEntries } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { TextButton } from '../TextButton';

export function BackupReminder() {
  const library = useLibrary();
  const actions = useActions();
  const [saveBackup, isSaving] = useSaveFile(actions.saveBackup, 'Backup');
  if (!needsBackupReminder(library)) {
    return null;
  }
  return (
    <Card>
      <Row gap={12}>
        <Icon name="shield-alert-outline" color="muted" />
        <AppText color="muted" fills>
          {formatEntries(entriesSinceBackup(library))} are in no backup yet.
          This phone holds the only copy.
        </AppText>
      </Row>
      <Row wraps>
        <Button
          look="outline"
          label="Save a backup"
          isBusy={isSaving}
          onPress={saveBackup}
        />
        <TextButton
          label="Dismiss"
          color="muted"
          onPress={() => attempt(actions.dismissBackupReminder)}
        />
      </Row>
    </Card>
  );
}
