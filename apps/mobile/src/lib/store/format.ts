import { rowSchemas } from '@qr-attendance/rules';
import * as z from 'zod';

import { storeAlerts } from './alerts';
import { readStored, type StorageAccess } from './storage';
import { SYNC_RECORD_KEY } from './sync-record';

const FORMAT_KEY = 'format';
const FORMAT = 2;

const recordOfFormat1 = z.object({
  reversals: z.array(rowSchemas.mark.pick({ roomId: true, date: true, participantId: true })),
});

/** The rows and ops of format 1 are valid as they are. Only its reversals were kept elsewhere. */
async function leaveFormat1(access: StorageAccess): Promise<void> {
  const [record] = await access.getMany([SYNC_RECORD_KEY]);
  const reversals = readStored(recordOfFormat1, record)?.reversals ?? [];
  await storeAlerts(
    access,
    reversals.map((key) => ({ kind: 'reversed', ...key })),
  );
}

/** Brings a store to the current format, and refuses one that a later release wrote. */
export async function settleFormat(access: StorageAccess): Promise<void> {
  const [stored] = await access.getMany([FORMAT_KEY]);
  if (Number(stored) > FORMAT) {
    throw new Error(
      'This device holds data from a newer version of the app. Update the app to open it.',
    );
  }
  if (stored === String(FORMAT)) return;
  await leaveFormat1(access);
  await access.setMany([[FORMAT_KEY, String(FORMAT)]]);
}
