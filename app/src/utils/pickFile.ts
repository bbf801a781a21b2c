import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { type FileKind, imageTypes, type PickedFile } from './pickedFile';

const accepted: Record<FileKind, string[]> = {
  image: Platform.OS === 'ios' ? Object.values(imageTypes) : Object.keys(imageTypes),
  csv: [types.csv, types.plainText].flat(),
};

/** Asks for one file; null when the user backs out. */
export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  try {
    const [{ uri, name, type, size }] = await pick({ type: accepted[kind] });
    // React Native's FormData streams the file from its address and takes no real Blob.
    const part = {
      uri,
      name: name ?? kind,
      type: type ?? 'application/octet-stream',
      size: size ?? 0,
    };
    return part as unknown as PickedFile;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
