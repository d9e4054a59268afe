import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import { useStore } from 'zustand';
import { EMPTY_LIBRARY } from '../domain/library';
import { useApp } from './AppProvider';

const LibraryContext = createContext(EMPTY_LIBRARY);

/** Gives a screen the library. While paused it gives the last one shown, so a hidden screen does no work. */
export function LibraryProvider({
  isPaused,
  children,
}: PropsWithChildren<{ isPaused: boolean }>) {
  const latest = useStore(useApp().store.state, state => state.library);
  const [shown, setShown] = useState(latest);
  if (!isPaused && shown !== latest) {
    setShown(latest);
  }
  return <LibraryContext value={shown}>{children}</LibraryContext>;
}

export const useLibrary = () => useContext(LibraryContext);
