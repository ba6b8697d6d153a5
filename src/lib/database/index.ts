// Routes need no more than this; `./open` brings the drivers with it.
export { database, signingSecret, type Transaction } from './current';
