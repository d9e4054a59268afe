import { Component, type PropsWithChildren } from 'react';
import { useApp } from '../store/AppProvider';
import type { LibraryStore } from '../store/libraryStore';

class Boundary extends Component<PropsWithChildren<{ store: LibraryStore }>> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: Error) {
    const { store } = this.props;
    // The error screen itself has crashed, and drawing it again would never end.
    if (store.state.getState().status === 'failed') {
      throw error;
    }
    store.fail(`A screen could not be drawn: ${error.message}`);
    this.setState({ hasCrashed: false });
  }

  override render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}

/** After a crash while drawing, starts its children afresh on the error screen. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return <Boundary store={useApp().store}>{children}</Boundary>;
}
