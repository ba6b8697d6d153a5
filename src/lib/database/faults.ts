import { ApiError } from '@/lib/http/api-error';

import { current, runSql } from './current';

const DISK_FULL_STATE = '53100';
// No connection (08, 57P0, 53300), or a time limit: on a lock, a statement or an idle transaction.
const BUSY_STATES = /^(08...|57P0.|53300|55P03|57014|25P03)$/;
// Prisma's codes for the same, and the socket's.
const BUSY_CODES = /^(P10(01|02|08|17)|P20(24|28|37)|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH)$/;
// pg gives these no code.
const BUSY_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Client has encountered a conn)/;

export const DISK_FULL = new ApiError(
  507,
  'disk_full',
  'The server’s disk is full. Ask whoever runs it to make room.',
  { retryAfterSeconds: 20 },
);

export const BUSY = new ApiError(503, 'busy', 'The server is busy. Try again.', {
  retryAfterSeconds: 3,
});

// Needs new room on the disk, as a real write would, and leaves nothing behind.
const TRY_A_WRITE = `DO $$ BEGIN
  CREATE TEMPORARY TABLE room_check ON COMMIT DROP AS SELECT generate_series(1, 30000);
END $$`;

/** PostgreSQL's code for an error, from the driver's own error or from Prisma's wrapping of it. */
export function sqlStateOf(error: unknown): string {
  type Cause = { cause?: { originalCode?: string } };
  const { code, meta, cause }: Cause & { code?: string; meta?: { driverAdapterError?: Cause } } =
    Object(error);
  return (meta?.driverAdapterError?.cause ?? cause)?.originalCode ?? code ?? '';
}

/** The answer to a failure of the database that will pass, and that no request is to blame for. */
export function databaseRefusal(error: unknown): ApiError | undefined {
  const state = sqlStateOf(error);
  const { code = '', message = '' }: { code?: string; message?: string } = Object(error);
  const isFull = state === DISK_FULL_STATE;
  const isBusy = BUSY_STATES.test(state) || BUSY_CODES.test(code) || BUSY_MESSAGES.test(message);
  if (!isFull && !isBusy) return undefined;
  console.error(`The database did not serve a call: ${message.trim() || code}`);
  if (isFull) current().ranOutOfRoom = true;
  return isFull ? DISK_FULL : BUSY;
}

export function requireRoom(): void {
  if (!current().driver.hasRoom()) throw DISK_FULL;
}

/** Throws unless the database answers and has room to write. */
export async function checkHealth(): Promise<void> {
  try {
    requireRoom();
    await runSql('SELECT 1', []);
    const open = current();
    if (open.ranOutOfRoom) await open.client.$executeRawUnsafe(TRY_A_WRITE);
    open.ranOutOfRoom = false;
  } catch (error) {
    if (error === DISK_FULL || sqlStateOf(error) === DISK_FULL_STATE) throw DISK_FULL;
    throw new ApiError(503, 'no_database', 'The database does not answer');
  }
}
