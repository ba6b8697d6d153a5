import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { withFreshDatabase } from '@/lib/testing/fresh-database';

import { database } from '..';

// `prisma migrate diff` needs an engine that is downloaded, so both sides are listed here as facts.

withFreshDatabase();

const SQL_TYPES: Record<string, string> = {
  String: 'text',
  Int: 'int4',
  Boolean: 'bool',
  DateTime: 'timestamp',
};

function factsOfSchema(): string[] {
  const schema = readdirSync('prisma')
    .filter((file) => file.endsWith('.prisma'))
    .map((file) => readFileSync(`prisma/${file}`, 'utf8').replace(/\/\/.*/g, ''))
    .join('\n');
  const blocks = [...schema.matchAll(/^(model|enum) (\w+) \{([^}]*)\}/gm)];
  const models = blocks.filter(([, kind]) => kind === 'model').map(([, , name]) => name);

  return blocks.flatMap(([, kind, table, body]) => {
    if (kind === 'enum') return `enum ${table} ${body.trim().split(/\s+/)}`;
    return body
      .trim()
      .split(/\s*\n\s*/)
      .flatMap((line) => {
        const [, index, columns] = /^@@(\w+)\(\[(.*)\]/.exec(line) ?? [];
        if (index) return `${index} ${table} ${columns.replaceAll(' ', '')}`;
        const [, column, type, optional] = /^(\w+) +(\w+)(\??)/.exec(line)!;
        if (models.includes(type)) {
          const [, from] = /fields: \[(\w+)\]/.exec(line) ?? [];
          return from
            ? `reference ${table} ${from} ${type} ${line.includes('onDelete: Cascade')}`
            : [];
        }
        const sqlType = line.includes('@db.Uuid') ? 'uuid' : (SQL_TYPES[type] ?? type);
        const hasDefault = /@default\((?!uuid)/.test(line);
        return [
          `column ${table} ${column} ${sqlType}${optional} ${hasDefault}`,
          ...['id', 'unique']
            .filter((key) => line.includes(`@${key}`))
            .map((key) => `${key} ${table} ${column}`),
        ];
      });
  });
}

async function factsOfDatabase(): Promise<string[]> {
  const rows = await database().$queryRaw<{ fact: string }[]>`
    WITH tables AS (
      SELECT oid, relname FROM pg_class
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> '_prisma_migrations')
    SELECT format('column %s %s %s%s %s', relname, attname, typname,
      CASE WHEN NOT attnotnull THEN '?' END, atthasdef::text) AS fact
    FROM tables t JOIN pg_attribute ON attrelid = t.oid AND attnum > 0 AND NOT attisdropped
    JOIN pg_type y ON y.oid = atttypid
    UNION ALL
    SELECT format('%s %s %s',
      CASE WHEN indisprimary THEN 'id' WHEN indisunique THEN 'unique' ELSE 'index' END, relname,
      (SELECT string_agg(attname, ',' ORDER BY attnum) FROM pg_attribute WHERE attrelid = indexrelid))
    FROM tables t JOIN pg_index ON indrelid = t.oid
    UNION ALL
    SELECT format('reference %s %s %s %s', t.relname, attname, parent.relname, (confdeltype = 'c')::text)
    FROM pg_constraint JOIN tables t ON t.oid = conrelid JOIN tables parent ON parent.oid = confrelid
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    UNION ALL
    SELECT format('enum %s %s', typname, string_agg(enumlabel, ',' ORDER BY enumsortorder))
    FROM pg_enum JOIN pg_type y ON y.oid = enumtypid GROUP BY typname`;
  return rows.map(({ fact }) => fact);
}

test('the migrations build what the Prisma schema describes', async () => {
  const facts = await factsOfDatabase();
  expect(facts.sort()).toEqual(factsOfSchema().sort());
  expect(facts).toEqual(
    expect.arrayContaining(['unique Session roomId,date', 'id Mark sessionId,participantId']),
  );
});
