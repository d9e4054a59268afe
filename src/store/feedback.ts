import { BADGES } from '../constants/badges';
import type { Badge } from '../types/library';
import { explain } from '../utils/ViewerError';
import type { Undo } from './libraryStore';
import { dismissNotice, isNoticeShown, notify } from './noticeStore';

const SAVE_FAILED = "Couldn't save — try again";
export const OPEN_FAILED = "Couldn't open that file — try again";

const FAILURE_KEY = 'failure';

/** Runs an action and tells the viewer if it fails. Resolves to whether it succeeded. */
export async function attempt(
  action: () => Promise<unknown>,
  failure = SAVE_FAILED,
): Promise<boolean> {
  if (isNoticeShown(FAILURE_KEY)) {
    dismissNotice(FAILURE_KEY);
  }
  try {
    await action();
    return true;
  } catch (error) {
    notify(explain(error, failure), { key: FAILURE_KEY, tone: 'error' });
    return false;
  }
}

/** An Undo that could not be saved is offered again. */
export function offerUndo(key: string, message: string, undo: Undo) {
  async function run() {
    if (!(await attempt(undo))) {
      offerUndo(key, message, undo);
    }
  }
  notify(message, { key, action: { label: 'Undo', run } });
}

export function announceBadges(badges: readonly Badge[]) {
  const names = badges.map(badge => BADGES[badge.id].label).join(', ');
  notify(`${badges.length === 1 ? 'Badge' : 'Badges'} earned: ${names}`, {
    tone: 'badge',
  });
}
