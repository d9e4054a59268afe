import { create } from 'zustand';
import type { PickedFile } from '../services/types';
import type { Undo } from './libraryStore';

interface Handover {
  undoSwipe?: Undo;
  backupFile?: PickedFile;
}

/** What one screen hands to the next but cannot put in route parameters, which must be plain data. */
export const useHandoverStore = create<Handover>(() => ({}));
