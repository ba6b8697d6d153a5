import type { Transaction } from '@/lib/database';

/** Gathers the parameters of one SQL statement that is put together from parts. */
export class Statement {
  private readonly values: unknown[] = [];

  /** The placeholder that stands for `value`. */
  bind(value: unknown, type: string): string {
    return `$${this.values.push(value)}::${type}`;
  }

  /** For checked ids and tokens, which hold no comma. One string costs Prisma less than an array. */
  bindKeys(keys: string[], type: string): string {
    return `string_to_array(${this.bind(keys.join(), 'text')}, ',')::${type}[]`;
  }

  async firstRow<Row>(client: Transaction, sql: string): Promise<Row> {
    const [row] = await client.$queryRawUnsafe<Row[]>(sql, ...this.values);
    return row;
  }
}

/** A query's rows as one JSON value, which crosses the driver far faster than the rows would. */
export function asJsonArray(query: string): string {
  return `(SELECT coalesce(array_to_json(array_agg(r)), '[]') FROM (${query}) r)`;
}
