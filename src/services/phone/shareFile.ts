import type { OutgoingFile } from '../types';
import { openShareSheet } from './shareSheet';
import { writeCopy } from './workingCopies';

export async function shareFile(file: OutgoingFile): Promise<void> {
  // The copy stays: the receiving app may read it long after the sheet has closed.
  const { uri } = await writeCopy(file);
  await openShareSheet({ uri, mimeType: file.mimeType });
}
