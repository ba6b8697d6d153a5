import { getDocumentAsync } from 'expo-document-picker';

import { SPREADSHEET_TYPES, takeBytes } from './picked-bytes';
import { readSheets } from './read-roster';
import type { Sheet } from './sheet';

export type RosterFile = { name: string; sheets: Sheet[] };

/** Null when the organizer closes the picker. */
export async function pickRosterFile(onPicked: () => void): Promise<RosterFile | null> {
  const { assets } = await getDocumentAsync({
    type: SPREADSHEET_TYPES,
    base64: false,
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  onPicked();
  return { name: asset.name, sheets: await readSheets(await takeBytes(asset)) };
}
