import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { refuseIfTooLarge } from './sheet';

// Android's file providers give a CSV any of several types, so the contents decide instead.
export const SPREADSHEET_TYPES = ['*/*'];

/** Reads the picker's copy of the file and deletes it: its other columns are not ours to keep. */
export async function takeBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    refuseIfTooLarge(copy.size);
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
