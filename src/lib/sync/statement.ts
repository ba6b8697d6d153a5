import type { RunSql } from '@/lib/database';

import type { ColumnType } from './tables';

/** Gathers the parameters of one SQL statement that is put together from parts. */
export class Statement {
  private readonly values: unknown[] = [];

  /** The placeholder that stands for `value`. */
  bind(value: unknown, type: string): string {
    return `$${this.values.push(value)}::${type}`;
  }

  /** An array, in which an empty word is null. One joined string is the cheapest to send and parse. */
  bindAll(values: unknown[], type: ColumnType): string {
    if (type === 'text' || type === 'json') return this.bind(values, 'text[]');
    const words = `string_to_array(${this.bind(values.join(), 'text')}, ',', '')`;
    return type === 'word' ? words : `${words}::${type}[]`;
  }

  async firstRow<Row>(run: RunSql, sql: string): Promise<Row> {
    const [row] = await run<Row>(sql, this.values);
    return row;
  }
}

/** A query's rows as one JSON value, which crosses the driver far faster than the rows would. */
export function asJsonArray(query: string): string {
  return `(SELECT coalesce(array_to_json(array_agg(r)), '[]') FROM (${query}) r)`;
}
