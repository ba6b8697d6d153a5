import { mergeIfNew, type Change, type SyncReply } from '@qr-attendance/rules';

import type { LocalStore } from '../store/local-store';
import { byTable, changesIn } from '../store/server-rows';
import type { AnyRow } from '../store/tables';

/**
 * The server has lost history and has answered from the start. Reads the rest of what it holds, and
 * queues the rows that it lacks. The new generation is stored last, so an interruption only means
 * starting over.
 */
export async function resendWhatServerLacks(
  store: LocalStore,
  first: SyncReply,
  pull: (cursor: string) => Promise<SyncReply>,
): Promise<void> {
  const onServer = new Map<string, AnyRow>();
  for (let page = first; ; page = await pull(page.cursor)) {
    if (page.generation !== first.generation) return;
    for (const { spec, rows } of byTable(changesIn(page.changes))) {
      for (const row of rows) onServer.set(spec.name + spec.keyOf(row), row);
    }
    if (!page.more) break;
  }
  const lacking = byTable(await store.readServerRows()).flatMap(({ spec, rows }) =>
    rows
      .filter((row) => mergeIfNew(onServer.get(spec.name + spec.keyOf(row)), row, spec.merge))
      .map((row) => ({ entity: spec.entity, row }) as Change),
  );
  await store.act(() => lacking);
  await store.updateRecord(() => ({ cursor: null, generation: first.generation }));
}
