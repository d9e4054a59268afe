import { create } from 'zustand';
import type { MoodStep } from '../constants/moods';
import type { QueueSort } from '../domain/queueOrder';

interface ViewState {
  queueSort: QueueSort;
  logStars?: number;
  logMood?: MoodStep;
}

/** Choices that a sheet makes for the tab beneath it. They last until the app closes. */
export const useViewStore = create<ViewState>(() => ({ queueSort: 'status' }));

export const clearLogFilters = () =>
  useViewStore.setState({ logStars: undefined, logMood: undefined });
