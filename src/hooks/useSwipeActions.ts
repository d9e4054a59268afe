import { useActions } from '../store/AppProvider';
import { attempt, offerUndo } from '../store/feedback';
import { useHandoverStore } from '../store/handoverStore';
import type { Title } from '../types/library';
import { useStack } from './useStack';

export function useSwipeActions({ id, name }: Title) {
  const actions = useActions();
  const navigation = useStack();
  return {
    markWatched: () =>
      attempt(async () => {
        useHandoverStore.setState({ undoSwipe: await actions.markWatched(id) });
        navigation.navigate('QuickLog', { titleId: id });
      }),
    drop: () =>
      attempt(async () =>
        offerUndo(`dropped-${id}`, `Dropped “${name}”`, await actions.drop(id)),
      ),
  };
}
