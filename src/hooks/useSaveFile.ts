import { attempt } from '../store/feedback';
import { notify } from '../store/noticeStore';
import { nextFrame } from '../utils/nextFrame';
import { useBusy } from './useBusy';

/** Runs an action that ends in the save dialog, and says so only if the file was really saved. */
export const useSaveFile = (save: () => Promise<boolean>, what: string) =>
  useBusy(() =>
    attempt(async () => {
      await nextFrame();
      if (await save()) {
        notify(`${what} saved`);
      }
    }),
  );
