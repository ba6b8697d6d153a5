import type { StorageAccess } from './storage';

export type Chunk<Row> = { rows: Row[]; chunks?: number };

export interface TableSpec<Row> {
  /** Chunk n is stored under `<name>/<n>`; chunk 0 says how many there are. */
  name: string;
  rowsPerChunk: number;
  keyOf(row: Row): string;
  encode(row: Row): unknown;
  /** Null when the value is damaged. */
  decode(value: string): Chunk<Row> | null;
}

/** Rows in chunks, so that a change rewrites a bounded value however large the table is. */
export class Table<Row> {
  damaged = false;
  private readonly chunks: Map<string, Row>[] = [];
  private readonly dirty = new Set<number>();

  private constructor(readonly spec: TableSpec<Row>) {}

  static async read<Row>(access: StorageAccess, specs: TableSpec<Row>[]): Promise<Table<Row>[]> {
    const tables = specs.map((spec) => new Table(spec));
    const heads = await access.getMany(specs.map(({ name }) => `${name}/0`));
    const tails = tables.flatMap((table, position) => {
      const count = heads[position] === null ? 1 : (table.load(heads[position])?.chunks ?? 1);
      return Array.from({ length: count - 1 }, (_, index) => ({
        table,
        key: table.keyAt(index + 1),
      }));
    });
    const values = await access.getMany(tails.map(({ key }) => key));
    tails.forEach(({ table }, position) => table.load(values[position]));
    return tables;
  }

  /** Writes what changed. First chunks go last, so that none counts a chunk that is not there. */
  static async write<Row>(access: StorageAccess, tables: Table<Row>[]): Promise<void> {
    for (const heads of [false, true]) {
      await access.setMany(
        tables.flatMap((table) =>
          [...table.dirty]
            .filter((index) => (index === 0) === heads)
            .map((index) => table.entryAt(index)),
        ),
      );
    }
    for (const table of tables) table.dirty.clear();
  }

  rows(): Row[] {
    return this.chunks.flatMap((chunk) => [...chunk.values()]);
  }

  get(key: string): Row | undefined {
    return this.chunks.find((chunk) => chunk.has(key))?.get(key);
  }

  put(row: Row): void {
    const key = this.spec.keyOf(row);
    let index = this.chunks.findIndex((chunk) => chunk.has(key));
    if (index < 0) index = this.chunks.findIndex((chunk) => chunk.size < this.spec.rowsPerChunk);
    if (index < 0) {
      index = this.chunks.push(new Map()) - 1;
      this.dirty.add(0);
    }
    this.chunks[index].set(key, row);
    this.dirty.add(index);
  }

  private load(value: string | null): Chunk<Row> | null {
    const chunk = value === null ? null : this.spec.decode(value);
    if (!chunk) {
      this.damaged = true;
      this.dirty.add(this.chunks.length);
    }
    const rows = new Map<string, Row>();
    for (const row of chunk?.rows ?? []) rows.set(this.spec.keyOf(row), row);
    this.chunks.push(rows);
    return chunk;
  }

  private keyAt(index: number): string {
    return `${this.spec.name}/${index}`;
  }

  private entryAt(index: number): [string, string] {
    const rows = Array.from(this.chunks[index].values(), this.spec.encode);
    const chunks = index === 0 ? this.chunks.length : undefined;
    return [this.keyAt(index), JSON.stringify({ chunks, rows })];
  }
}
