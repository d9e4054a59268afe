import type { Library } from '../types/library';
import { withSettings } from './library';

const REMIND_AT_ENTRIES = 25;

export const markBackedUp = (library: Library, savedAt: string) =>
  withSettings(library, {
    lastBackupAt: savedAt,
    backupReminderDismissed: false,
  });

export function entriesSinceBackup({
  entries,
  settings: { lastBackupAt },
}: Library): number {
  return lastBackupAt
    ? entries.filter(entry => entry.createdAt > lastBackupAt).length
    : entries.length;
}

/** Once dismissed, the reminder stays away until after the next backup. */
export const needsBackupReminder = (library: Library) =>
  !library.settings.backupReminderDismissed &&
  entriesSinceBackup(library) >= REMIND_AT_ENTRIES;

export function entriesMissingFrom(backup: Library, library: Library): number {
  const held = new Set(backup.entries.map(entry => entry.id));
  return library.entries.filter(entry => !held.has(entry.id)).length;
}
