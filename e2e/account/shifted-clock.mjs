// Preloaded into a test's server: its clock runs ahead by the milliseconds in CLOCK_SHIFT_FILE.
import { readFileSync } from 'node:fs';

const realNow = Date.now;
const file = process.env.CLOCK_SHIFT_FILE;

Date.now = () => realNow() + Number(readFileSync(file, 'utf8'));
globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
});
