import { useIsFocused, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { DialogHost } from '../components/DialogHost';
import { NoticeHost } from '../components/NoticeHost';
import { useIsCovered } from '../hooks/useIsCovered';
import { LibraryProvider } from '../store/LibraryProvider';
import { isSheet } from './sheetRoutes';

// A native modal covers whatever is drawn at the root, so the top screen hosts notices and dialogs.
function StackLayout({ children }: PropsWithChildren) {
  const route = useRoute();
  const isOnTop = useIsFocused();
  return (
    <LibraryProvider isPaused={useIsCovered()}>
      {children}
      {isOnTop && (
        <NoticeHost
          position={isSheet(route) ? 'top' : 'bottom'}
          isOverTabs={route.name === 'Main'}
        />
      )}
      {isOnTop && <DialogHost />}
    </LibraryProvider>
  );
}

export const stackLayout = ({ children }: PropsWithChildren) => (
  <StackLayout>{children}</StackLayout>
);
