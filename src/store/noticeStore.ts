import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

const NOTICE_MS = 5000;

export interface Notice {
  /** A notice replaces the one that has the same key. */
  key: string;
  message: string;
  tone?: 'error' | 'badge';
  action?: { label: string; run: () => void };
}

/** Kept apart from the toast that draws them, so that they stack and outlive the screen that raised them. */
export const useNoticeStore = create<{ notices: Notice[] }>(() => ({
  notices: [],
}));

const keepNotices = (keep: (notice: Notice) => boolean) =>
  useNoticeStore.setState(({ notices }) => ({ notices: notices.filter(keep) }));

export const dismissNotice = (key: string) =>
  keepNotices(notice => notice.key !== key);

/** For when the whole library is replaced: an Undo from before must not reach into the new one. */
export const dismissAllNotices = () => keepNotices(() => false);

export const isNoticeShown = (key: string) =>
  useNoticeStore.getState().notices.some(notice => notice.key === key);

export function notify(
  message: string,
  options: Partial<Omit<Notice, 'message'>> = {},
) {
  const notice = { key: message, message, ...options };
  useNoticeStore.setState(({ notices }) => ({
    notices: [...notices.filter(({ key }) => key !== notice.key), notice],
  }));
  // On a phone the keyboard would cover it, and its alert role alone is not spoken.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => keepNotices(other => other !== notice), NOTICE_MS);
}
