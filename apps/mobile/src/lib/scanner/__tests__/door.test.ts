import { cardText, qrTokenFrom } from '@qr-attendance/rules';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { TestPhone } from '../../testing/test-phone';
import { Door } from '../door';
import { DoorLog } from '../door-log';
import { LEAST_SHOWN_MS, SHOWN_MS } from '../result-board';
import { SECOND_LOOK_MS } from '../scan-card';
import { wordScan } from '../scan-wording';

const MONDAY = '2026-01-05';
const never = () => new Promise<never>(() => {});
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) }));
afterEach(() => void vi.useRealTimers());

/** A room of thirty, on a phone whose sync hangs. */
async function setUp() {
  const phone = await TestPhone.start(never);
  const names = Array.from({ length: 30 }, (_, index) => `Singer ${index + 1}`);
  const { roomId } = await phone.createRoom('Choir', names);
  const people = phone.store.view.in(roomId).participants();

  async function openDoor(askedDate?: string) {
    const { store, actions } = phone;
    const log = await DoorLog.open(store, roomId, askedDate);
    const day = { roomId, date: askedDate ?? log.firstDate };
    await phone.day(day);
    const door = new Door({ store, actions, sync: { now: never } }, day, log);
    const words = (scan) => {
      const { name, verdict } = wordScan(store.view, scan);
      return name ? `${name}: ${verdict}` : verdict;
    };
    const signalled: string[] = [];
    const close = door.open((scan) => signalled.push(words(scan)));
    return {
      door,
      close,
      signalled,
      state: () => door.state.getState(),
      shown: () => door.state.getState().results.map(words),
      recent: () => door.state.getState().recent.map(words),
      present: () => store.view.day(day)!.presentCount,
      async see(...texts: string[]) {
        for (const text of texts) door.see(text);
        await pass();
      },
    };
  }
  return { phone, roomId, people, cards: people.map(cardText), openDoor };
}

describe('results', () => {
  test('each has its own full time, however soon after the last it comes', async () => {
    const { cards, openDoor } = await setUp();
    const { see, shown } = await openDoor();
    await see(cards[0]);
    await pass(SHOWN_MS - 10);
    await see(cards[1]);
    await pass(SHOWN_MS - 100);
    expect(shown()).toEqual(['Singer 2: Present']);
    await pass(200);
    expect(shown()).toEqual([]);
  });

  test('of a sheet of cards at once, all are marked at once and shown three at a time', async () => {
    const { cards, openDoor } = await setUp();
    const { see, shown, signalled, present } = await openDoor();
    await see(...cards.slice(0, 12));
    expect([present(), shown().length]).toEqual([12, 3]);
    await pass(3 * LEAST_SHOWN_MS);
    expect(new Set(signalled).size).toBe(12);
  });

  test('a card that waits for a hanging sync delays no mark, and its red comes first', async () => {
    const { roomId, cards, openDoor } = await setUp();
    const { see, signalled, present } = await openDoor();
    await see(`ATT1:${roomId}:${'x'.repeat(22)}`, cards[0]);
    expect(present()).toBe(1);
    await pass(SECOND_LOOK_MS);
    await pass(20_000);
    expect(signalled).toEqual(['Unknown code', 'Singer 1: Present']);
  });

  test('an unknown card that is still in view is marked once its holder arrives', async () => {
    const { phone, people, openDoor } = await setUp();
    const { see, signalled } = await openDoor();
    const qrToken = qrTokenFrom(new Uint8Array(16));
    const nia = { ...people[0], id: crypto.randomUUID(), name: 'Nia', qrToken };
    await see(cardText(nia));
    await pass(SECOND_LOOK_MS);
    await phone.store.act(() => [{ entity: 'participant', row: nia }]);
    await see(cardText(nia), cardText(nia));
    expect(signalled).toEqual(['Unknown code', 'Nia: Present']);
  });

  test('an undone card is read again only after it has left the view', async () => {
    const { phone, cards, openDoor } = await setUp();
    const { see, state, present } = await openDoor();
    await see(cards[0]);
    await phone.actions.undo(state().recent[0].change!);
    for (let frame = 0; frame < 10; frame++) await pass(1000).then(() => see(cards[0]));
    expect([present(), state().undoneInView]).toEqual([0, true]);
    await pass(1600);
    await see(cards[0]);
    expect([present(), state().undoneInView, state().recent.length]).toEqual([1, false, 1]);
  });

  test('until every pause has ended a new card waits, and one read before is not read again', async () => {
    const { cards, openDoor } = await setUp();
    const { door, see, signalled } = await openDoor();
    await see(cards[0]);
    for (const resume of [door.pause(), door.pause()]) {
      for (let frame = 0; frame < 5; frame++) await pass(1000).then(() => see(cards[0], cards[1]));
      expect(signalled).toHaveLength(1);
      resume();
    }
    await see(cards[0], cards[1]);
    expect(signalled).toEqual(['Singer 1: Present', 'Singer 2: Present']);
  });
});

describe('recent scans', () => {
  test('“Not saved” outlasts a rush and a restart, and goes when that card is saved', async () => {
    const { phone, cards, openDoor } = await setUp();
    const first = await openDoor();
    phone.disk.full = true;
    await first.see(cards[0]);
    phone.disk.full = false;
    await first.see(...cards.slice(1));
    await phone.restart();
    const { see, recent } = await openDoor();
    expect(recent().at(-1)).toBe('Singer 1: Not saved');
    await see(cards[0]);
    expect(recent().filter((row) => row.startsWith('Singer 1:'))).toEqual(['Singer 1: Present']);
  });

  test('a repeat keeps the row that can be undone', async () => {
    const { cards, openDoor } = await setUp();
    const { see, shown, recent } = await openDoor();
    await see(cards[0]);
    await pass(2000);
    await see(cards[0]);
    expect([shown(), recent()]).toEqual([['Singer 1: Already marked'], ['Singer 1: Present']]);
  });

  test('open as 0.2.0 stored them, with their day', async () => {
    const { phone, roomId, openDoor } = await setUp();
    const date = '2025-12-29';
    const scans = [{ id: '1', date, at: new Date().toISOString(), outcome: 'unknown' }];
    const stored = { date, activeAt: Date.now(), left: false, scans };
    phone.disk.values.set(`door/${roomId}`, JSON.stringify(stored));
    const { recent, state } = await openDoor(date);
    expect([recent(), state().stale]).toEqual([['Unknown code'], false]);
  });

  test('hold no name or code, and are erased with the account', async () => {
    const { phone, roomId, people, cards, openDoor } = await setUp();
    const { see, close } = await openDoor();
    await see(cards[0], 'WIFI:secret');
    const stored = phone.disk.values.get(`door/${roomId}`);
    expect(stored).toContain(people[0].id);
    expect(stored).not.toMatch(/Singer|secret|ATT1/);
    await phone.store.close('always');
    close();
    await pass();
    expect([...phone.disk.values.keys()]).toEqual([]);
  });
});

describe('the day', () => {
  async function scanAt(time: string) {
    const kit = await setUp();
    vi.setSystemTime(new Date(`${MONDAY}T${time}`));
    const first = await kit.openDoor();
    await first.see(kit.cards[0]);
    return { ...kit, first };
  }

  test('runs on past midnight, and takes no card after a long pause until told to', async () => {
    const { cards, first } = await scanAt('23:58');
    vi.setSystemTime(new Date('2026-01-06T00:02'));
    await first.see(cards[1]);
    vi.setSystemTime(new Date('2026-01-06T07:00'));
    await first.see(cards[2]);
    expect(first.present()).toBe(2);
    first.door.noteActivity();
    await first.see(cards[2]);
    expect(first.present()).toBe(3);
  });

  test.each([
    ['23:58', 'killed', '2026-01-06T00:05', MONDAY, MONDAY, false],
    ['18:00', 'killed', '2026-01-06T08:00', MONDAY, MONDAY, true],
    ['18:00', 'closed', '2026-01-06T08:00', MONDAY, MONDAY, true],
    ['09:00', 'closed', `${MONDAY}T09:05`, '2025-12-29', '2025-12-29', true],
    ['18:00', 'killed', '2026-01-06T08:00', undefined, '2026-01-06', false],
    ['23:58', 'killed', '2026-01-06T00:05', undefined, MONDAY, true],
    ['23:58', 'closed', '2026-01-06T00:05', undefined, MONDAY, true],
    ['09:00', 'killed', `${MONDAY}T20:00`, undefined, MONDAY, false],
  ])('scanned at %s, %s, and opened at %s for %s: %s, asking: %s', async (...row) => {
    const [scannedAt, ending, openedAt, asked, date, asks] = row;
    const { first, openDoor } = await scanAt(scannedAt);
    if (ending === 'closed') first.close();
    await pass();
    vi.setSystemTime(new Date(openedAt));
    const { door, state } = await openDoor(asked);
    await pass(100);
    expect([door.day.date, state().stale]).toEqual([date, asks]);
  });

  test('entering last week just now does not make it the next roll call’s date', async () => {
    const { phone, roomId, cards, openDoor } = await setUp();
    await DoorLog.choose(phone.store, { roomId, date: '2025-12-29' });
    const { see, present } = await openDoor('2025-12-29');
    await see(cards[0]);
    expect(present()).toBe(1);
    expect((await openDoor()).door.day.date).toBe(MONDAY);
  });
});
