// Routes need no more than this; `./open` brings the drivers with it.
export { database, runSql, signingSecret, sqlWithin, type Transaction } from './current';
export type { RunSql } from './driver';
export { BUSY, checkHealth, requireRoom, sqlStateOf } from './faults';
