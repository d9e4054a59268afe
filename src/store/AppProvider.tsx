import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import type { Services } from '../services/types';
import { createActions, type Actions } from './actions';
import { watchDevice } from './deviceStore';
import { announceBadges } from './feedback';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { presentContext } from './ruleContext';

interface AppParts {
  services: Services;
  store: LibraryStore;
  actions: Actions;
}

const AppContext = createContext<AppParts | undefined>(undefined);

function assemble(services: Services): AppParts {
  const store = createLibraryStore({
    repository: services.repository,
    ruleContext: presentContext,
    onBadgesEarned: announceBadges,
  });
  return { services, store, actions: createActions(store, services.files) };
}

export function AppProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [parts] = useState(() => assemble(services));
  useEffect(watchDevice, []);
  useEffect(() => {
    parts.store.load();
  }, [parts]);
  return <AppContext value={parts}>{children}</AppContext>;
}

export function useApp(): AppParts {
  const parts = useContext(AppContext);
  if (!parts) {
    throw new Error('useApp needs an AppProvider above it.');
  }
  return parts;
}

export const useActions = () => useApp().actions;
