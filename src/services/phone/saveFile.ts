import { saveDocuments } from '@react-native-documents/picker';
import type { OutgoingFile } from '../types';
import { unlessCancelled } from './unlessCancelled';
import { writeCopy } from './workingCopies';

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  const copy = await writeCopy(file);
  try {
    const saved = await unlessCancelled(
      saveDocuments({
        sourceUris: [copy.uri],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }),
    );
    // Android resolves even when it could not write.
    if (saved?.[0].error) {
      throw new Error(saved[0].error);
    }
    return saved !== null;
  } finally {
    await copy.discard();
  }
}
