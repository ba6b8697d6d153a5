import type { Page } from '@playwright/test';

import { counter, expect, openScanner, scanResult, test as base } from '../support/app';
import type { SeededRoom } from '../support/organizer';

export const FILL = {
  green: 'rgb(0, 121, 72)',
  amber: 'rgb(255, 178, 36)',
  red: 'rgb(194, 26, 26)',
};

/** `room` is the Choir of thirteen, with its scanner open on the page. */
export const test = base.extend<{ room: SeededRoom }>({
  room: async ({ page, organizer }, provide) => {
    const room = await organizer.addRoom();
    await organizer.signIn(page);
    await openScanner(page);
    await provide(room);
  },
});

export const results = (page: Page) => scanResult(page).getByTestId('result');
export const recentScans = (page: Page) => page.getByTestId('recent-scan');

export function expectCount(page: Page, present: number, total = 13) {
  return expect(counter(page)).toHaveText(`present ${present} / total ${total}`);
}

export function expectResult(page: Page, text: string | RegExp, tone: keyof typeof FILL) {
  return expect(results(page).filter({ hasText: text }).last()).toHaveCSS(
    'background-color',
    FILL[tone],
  );
}

/** Notes each result that is ever shown, however briefly. The returned function lists them. */
export async function recordResults(page: Page) {
  const shown = await scanResult(page).evaluateHandle((panel) => {
    const texts: string[] = [];
    new MutationObserver((changes) => {
      for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes]))
        if (node.textContent) texts.push(node.textContent);
    }).observe(panel, { childList: true });
    return texts;
  });
  return () => shown.jsonValue();
}
