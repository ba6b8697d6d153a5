import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { GATE_TICK_MS, SightingGate } from '../sighting-gate';

let gate: SightingGate;
beforeEach(() => {
  vi.useFakeTimers();
  gate = new SightingGate();
});
afterEach(() => void vi.useRealTimers());

function pass(ms: number) {
  for (let passed = 0; passed < ms; passed += GATE_TICK_MS) {
    vi.advanceTimersByTime(GATE_TICK_MS);
    gate.tick();
  }
}

test('a card held in view passes once, however long it stays and though frames miss it', () => {
  const passed = Array.from({ length: 20 }, () => (pass(1400), gate.admits('A')));
  expect(passed.filter(Boolean)).toHaveLength(1);
});

test('a card passes again after 1.5 s out of view', () => {
  gate.admits('A');
  pass(1500);
  expect(gate.admits('A')).toBe(true);
});

test('two cards that alternate frame by frame pass once each', () => {
  expect(['A', 'B', 'A', 'B'].map((text) => gate.admits(text))).toEqual([true, true, false, false]);
});

test('a stall of the app does not count as the card having left', () => {
  gate.admits('A');
  vi.advanceTimersByTime(5000);
  expect(gate.admits('A')).toBe(false);
});
