import { Share } from 'react-native';

/** The iOS sheet. Android has its own file, because core Share sends only text there. */
export async function openShareSheet(file: {
  uri: string;
  mimeType: string;
}): Promise<void> {
  await Share.share({ url: file.uri });
}
