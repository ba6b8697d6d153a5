import type { SyncReply } from '@qr-attendance/rules';

import type { RouteHandler } from '@/lib/http';
import type { RoomWithContents } from '@/lib/sync/list-rooms';
import { kinds, noRows, type StoredRows } from '@/lib/sync/tables';

export type Answer<Body> = { status: number; body: Body };
export type FullReply = Omit<SyncReply, 'changes'> & { changes: StoredRows };

/** One device's calls to the data routes: to a server's address, or straight to a handler. */
export class ApiCaller {
  cursor: string | null = null;

  constructor(
    public server: string | RouteHandler,
    readonly token: string,
  ) {}

  async call<Body>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const headers = { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' };
    const init = { method, headers, body: JSON.stringify(body) };
    const response = await (typeof this.server === 'string'
      ? fetch(this.server + path, init)
      : this.server(new Request(`http://server.test${path}`, init)));
    return { status: response.status, body: await response.json() };
  }

  /** One call to /sync, which moves this device's cursor on. */
  async sync(ops: unknown[] = []): Promise<FullReply> {
    const { status, body } = await this.call<FullReply>('POST', '/sync', {
      ops,
      cursor: this.cursor,
    });
    if (!body.results) throw new Error(`POST /sync gave ${status}: ${JSON.stringify(body)}`);
    this.cursor = body.cursor;
    return body;
  }

  /** For each op, its refusal's code or 200. */
  async push(...ops: unknown[]): Promise<(string | number)[]> {
    return (await this.sync(ops)).results.map(({ status, code }) => code ?? status);
  }

  /** Every row past the cursor, page after page. */
  async pull(): Promise<StoredRows> {
    const rows = noRows();
    for (let more = true; more;) {
      const reply = await this.sync();
      for (const kind of kinds) (rows[kind] as object[]).push(...reply.changes[kind]);
      more = reply.more;
    }
    return rows;
  }

  async rooms(): Promise<RoomWithContents[]> {
    return (await this.call<{ rooms: RoomWithContents[] }>('GET', '/rooms')).body.rooms;
  }

  /** The same account on a device that holds nothing yet. */
  newDevice(): ApiCaller {
    return new ApiCaller(this.server, this.token);
  }
}
