// Not linked on iOS, where importing it would throw.
import Share from 'react-native-share';

export async function openShareSheet(file: {
  uri: string;
  mimeType: string;
}): Promise<void> {
  await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
}
