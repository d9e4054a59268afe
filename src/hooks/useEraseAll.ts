import { useActions } from '../store/AppProvider';
import { confirmLoss } from '../store/dialogStore';
import { attempt } from '../store/feedback';
import { dismissAllNotices } from '../store/noticeStore';
import { clearLogFilters } from '../store/viewStore';
import { useStack } from './useStack';

export function useEraseAll() {
  const actions = useActions();
  const navigation = useStack();
  return async () => {
    const isSure = await confirmLoss({
      title: 'Erase all data?',
      message:
        'Every title, entry, note, goal and badge on this phone will be gone for good.',
      safetyWord: 'ERASE',
      label: 'Erase',
    });
    if (isSure && (await attempt(actions.eraseAll))) {
      dismissAllNotices();
      clearLogFilters();
      navigation.popTo('Main');
    }
  };
}
