import { entriesOf } from '../domain/library';
import { useActions } from '../store/AppProvider';
import { ask, type Question } from '../store/dialogStore';
import { attempt } from '../store/feedback';
import { useLibrary } from '../store/LibraryProvider';
import type { Title } from '../types/library';
import { formatEntries } from '../utils/format';

function deletionQuestion(
  title: Title,
  entryCount: number,
): Question<'keep' | 'delete'> {
  const heading = 'Delete this title?';
  if (entryCount === 0) {
    return {
      title: heading,
      message: `“${title.name}” will be removed from your queue.`,
      choices: [{ answer: 'delete', label: 'Delete', isDestructive: true }],
    };
  }
  const logged = `“${title.name}” has ${formatEntries(entryCount)} in your log.`;
  const everything = {
    answer: 'delete',
    label: 'Delete entries too',
    isDestructive: true,
  } as const;
  return title.isOneOff
    ? { title: heading, message: logged, choices: [everything] }
    : {
        title: heading,
        message: `${logged} Entries that you keep stay there as a one-off.`,
        choices: [{ answer: 'keep', label: 'Keep entries' }, everything],
      };
}

/** Asks, then deletes. Resolves to whether the title was deleted. */
export function useDeleteTitle() {
  const library = useLibrary();
  const actions = useActions();
  return async (title: Title) => {
    const entries = await ask(
      deletionQuestion(title, entriesOf(library, title.id).length),
    );
    return (
      entries !== undefined &&
      attempt(() => actions.deleteTitle(title.id, entries))
    );
  };
}
