import { unusedStarterIds } from '../../domain/starters';
import { useActions } from '../../store/AppProvider';
import { confirmLoss } from '../../store/dialogStore';
import { attempt } from '../../store/feedback';
import { useLibrary } from '../../store/LibraryProvider';
import { notify } from '../../store/noticeStore';
import { plural } from '../../utils/format';
import { SettingsRow } from './SettingsRow';

export function RemoveStartersRow() {
  const actions = useActions();
  const count = unusedStarterIds(useLibrary()).size;
  const starters = plural(count, 'starter title');

  async function remove() {
    const isSure = await confirmLoss({
      title: `Remove ${starters}?`,
      message:
        'Any that you have logged, edited or started are yours, and stay.',
      label: 'Remove',
    });
    if (isSure && (await attempt(actions.removeUnusedStarters))) {
      notify(`Removed ${starters}`);
    }
  }

  return (
    <SettingsRow
      icon="broom"
      label="Remove starter titles that have no entries"
      detail={
        count > 0 ? `${plural(count, 'title')} would go` : 'None to remove'
      }
      disabled={count === 0}
      onPress={remove}
    />
  );
}
