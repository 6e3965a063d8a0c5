import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openTestDatabase } from '../../test/test-database.ts';
import type { ConnectedDatabase } from './connected-database.ts';
import { migrate } from './migrate.ts';

const SCHEMA_DIR = new URL('../../prisma/schema/', import.meta.url);
const SQL_TYPES: Record<string, string> = {
  String: 'text',
  Int: 'int4',
  BigInt: 'int8',
  Boolean: 'bool',
  Json: 'jsonb',
};

const mappedName = (text: string, fallback: string) =>
  /@map\("(\w+)"\)/.exec(text)?.[1] ?? fallback;

const schema = readdirSync(SCHEMA_DIR).map((file) =>
  readFileSync(new URL(file, SCHEMA_DIR), 'utf8'),
);
const blocks = [...schema.join('\n').matchAll(/^(model|enum) (\w+) \{(.*?)^\}/gms)].map(
  ([, kind, name, body]) => ({
    kind,
    name: name!,
    sqlName: mappedName(body!.slice(body!.indexOf('@@map')), name!),
    lines: body!.match(/^ {2}\w.*$/gm)!.map((line) => line.trim()),
  }),
);

function describeField(table: string, line: string): string[] {
  const [, name, type, mark] = /^(\w+)\s+(\w+)(\[\]|\?)?/.exec(line)!;
  const named = blocks.find((block) => block.name === type);
  if (named?.kind === 'model') return [];
  const sqlType = /@db\.(\w+)/.exec(line)?.[1]?.toLowerCase() ?? named?.sqlName ?? SQL_TYPES[type!];
  const traits = `${mark === '[]' ? '_' : ''}${sqlType} null=${mark === '?'}`;
  return [`${table}.${mappedName(line, name!)} ${traits}`];
}

let database: ConnectedDatabase;
beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());

const linesOf = async (query: string) =>
  (await database.query<{ line: string }>(query)).map(({ line }) => line).sort();

it("creates exactly the columns of Prisma's schema", async () => {
  const declared = blocks
    .filter(({ kind }) => kind === 'model')
    .flatMap(({ sqlName, lines }) => lines.flatMap((line) => describeField(sqlName, line)));
  const created = await linesOf(`
    SELECT format('%s.%s %s null=%s', table_name, column_name, udt_name, (is_nullable = 'YES')::text) AS line
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'schema_version'`);
  expect(created).toContain('users.phone text null=true');
  expect(created).toEqual(declared.sort());
});

it("creates exactly the enums of Prisma's schema", async () => {
  const declared = blocks
    .filter(({ kind }) => kind === 'enum')
    .flatMap(({ sqlName, lines }) => lines.map((value) => `${sqlName}.${value}`));
  const created = await linesOf(`
    SELECT typname || '.' || enumlabel AS line FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid
    WHERE typnamespace = 'public'::regnamespace`);
  expect(created).toEqual(declared.sort());
});

it('can run again, but refuses a database that a newer version has migrated', async () => {
  await migrate(database);
  await database.query('INSERT INTO schema_version (version) VALUES (999)');
  await expect(migrate(database)).rejects.toThrow('newer version');
});
