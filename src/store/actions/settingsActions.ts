import { withSettings } from '../../domain/library';
import { addStarters, removeUnusedStarters } from '../../domain/starters';
import type { FileService } from '../../services/types';
import type { Settings } from '../../types/library';
import type { LibraryStore } from '../libraryStore';

type Goals = Pick<Settings, 'dailyGoalMin' | 'yearlyGoalTitles'>;

export const settingsActions = (
  { apply, erase }: LibraryStore,
  files: FileService,
) => ({
  start: (contents: 'starters' | 'empty') =>
    apply((library, context) => {
      const wantsStarters =
        contents === 'starters' && !library.settings.onboarded;
      return withSettings(
        wantsStarters ? addStarters(library, context) : library,
        { onboarded: true },
      );
    }),

  setGoals: (goals: Partial<Goals>) =>
    apply(library => withSettings(library, goals)),

  removeUnusedStarters: () => apply(removeUnusedStarters),

  dismissBackupReminder: () =>
    apply(library => withSettings(library, { backupReminderDismissed: true })),

  async eraseAll() {
    await files.removeCopies();
    await erase();
  },
});
