import { ScrollColumn } from '../components/ScrollColumn';
import { SettingsRow } from '../components/settings/SettingsRow';
import { Sheet } from '../components/Sheet';
import { useSaveFile } from '../hooks/useSaveFile';
import { useActions } from '../store/AppProvider';
import { useLibrary } from '../store/LibraryProvider';
import { formatEntries, plural } from '../utils/format';

export function ExportScreen() {
  const actions = useActions();
  const { entries, titles } = useLibrary();
  const [saveEntries, isSavingEntries] = useSaveFile(
    () => actions.exportCsv('entries'),
    'Entries',
  );
  const [saveTitles, isSavingTitles] = useSaveFile(
    () => actions.exportCsv('titles'),
    'Titles',
  );
  return (
    <Sheet
      title="Export as CSV"
      subtitle="Two files that any spreadsheet opens"
    >
      <ScrollColumn gap={0}>
        <SettingsRow
          icon="notebook-outline"
          label="Save entries"
          detail={`${formatEntries(entries.length)}, with stars, moods and notes`}
          isBusy={isSavingEntries}
          onPress={saveEntries}
        />
        <SettingsRow
          icon="bookmark-multiple-outline"
          label="Save titles"
          detail={`${plural(titles.length, 'title')}, with status and progress`}
          isBusy={isSavingTitles}
          onPress={saveTitles}
        />
      </ScrollColumn>
    </Sheet>
  );
}
