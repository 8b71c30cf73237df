import { Directory } from 'expo-file-system';

/** Expo derives this code from the class name `PickerCancelledException`. */
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

/** Opens the system's directory picker, which persists the grant. Resolves to null on cancel. */
export async function pickDirectory(initialUri?: string): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync(initialUri);
  } catch (error) {
    if ((error as { code?: string }).code === PICKER_CANCELLED_CODE) return null;
    throw error;
  }
}
