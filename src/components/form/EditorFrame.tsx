import type { PropsWithChildren } from 'react';
import type { Editor } from '../../hooks/useEditor';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { IconButton } from '../IconButton';
import { NavBar } from '../NavBar';
import { Screen } from '../Screen';
import { ScrollColumn } from '../ScrollColumn';

interface Props {
  title: string;
  editor: Editor;
  saveLabel?: string;
  onDelete?: () => void;
}

/** A full-screen form whose Save button stays above the keyboard. */
export function EditorFrame({
  title,
  editor,
  saveLabel = 'Save',
  onDelete,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Screen>
      <NavBar title={title} isModal>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={onDelete}
          />
        )}
      </NavBar>
      <ScrollColumn gap={16} scrollRef={editor.scrollRef}>
        {children}
      </ScrollColumn>
      <Footer>
        <Button
          label={saveLabel}
          isBusy={editor.isSaving}
          onPress={editor.submit}
        />
      </Footer>
    </Screen>
  );
}
