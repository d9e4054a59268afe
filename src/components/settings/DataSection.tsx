import { entriesSinceBackup } from '../../domain/backupStatus';
import { useEraseAll } from '../../hooks/useEraseAll';
import { usePickBackup } from '../../hooks/usePickBackup';
import { useSaveFile } from '../../hooks/useSaveFile';
import { useStack } from '../../hooks/useStack';
import { useActions } from '../../store/AppProvider';
import { useLibrary } from '../../store/LibraryProvider';
import type { Library } from '../../types/library';
import { localDayOf } from '../../utils/clock';
import { formatDate, formatEntries, joinFacts } from '../../utils/format';
import { RemoveStartersRow } from './RemoveStartersRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

function lastBackup(library: Library): string {
  const { lastBackupAt } = library.settings;
  if (!lastBackupAt) {
    return 'No backup saved yet';
  }
  const since = entriesSinceBackup(library);
  return joinFacts(
    `Last saved ${formatDate(localDayOf(lastBackupAt))}`,
    since > 0 && `${formatEntries(since)} since`,
  );
}

export function DataSection() {
  const navigation = useStack();
  const library = useLibrary();
  const [saveBackup, isSaving] = useSaveFile(useActions().saveBackup, 'Backup');
  const pickBackup = usePickBackup();
  const eraseAll = useEraseAll();
  return (
    <SettingsSection
      title="Your data"
      intro="This phone holds the only copy. Keep a backup somewhere else."
    >
      <SettingsRow
        icon="content-save-outline"
        label="Save a backup"
        detail={lastBackup(library)}
        isBusy={isSaving}
        onPress={saveBackup}
      />
      <SettingsRow
        icon="backup-restore"
        label="Restore a backup"
        detail="Replaces what is on this phone"
        onPress={pickBackup}
      />
      <SettingsRow
        icon="tray-arrow-down"
        label="Import history"
        detail="Letterboxd, IMDb, Netflix and more"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="table-arrow-right"
        label="Export as CSV"
        detail="For a spreadsheet"
        onPress={() => navigation.navigate('Export')}
      />
      <RemoveStartersRow />
      <SettingsRow
        icon="trash-can-outline"
        label="Erase all data"
        detail="Cannot be undone"
        isDestructive
        onPress={eraseAll}
      />
    </SettingsSection>
  );
}
