import type { DocumentPickerAsset } from 'expo-document-picker';

import { refuseIfTooLarge } from './sheet';

export const SPREADSHEET_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', 'text/csv'];

export async function takeBytes({ file, uri }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser gave no file');
  refuseIfTooLarge(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
