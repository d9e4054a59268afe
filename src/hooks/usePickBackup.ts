import { useApp } from '../store/AppProvider';
import { attempt, OPEN_FAILED } from '../store/feedback';
import { useHandoverStore } from '../store/handoverStore';
import { useStack } from './useStack';

/** Opens the file dialog, then the Restore sheet with the chosen file. */
export function usePickBackup() {
  const { files } = useApp().services;
  const navigation = useStack();
  return () =>
    attempt(async () => {
      const backupFile = await files.pick();
      if (backupFile) {
        useHandoverStore.setState({ backupFile });
        navigation.navigate('Restore');
      }
    }, OPEN_FAILED);
}
