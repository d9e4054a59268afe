import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The dialog's answer, or null when the viewer closed it. */
export async function unlessCancelled<Answer>(
  dialog: Promise<Answer>,
): Promise<Answer | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
