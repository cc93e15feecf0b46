import { readdir } from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

/** Each file exports `up(db, { dialect })`, where the dialect is 'sqlite' or 'postgres'. */
async function listMigrations(dialect) {
  const migrations = {};
  for (const file of await readdir(MIGRATIONS)) {
    const name = /^(\d+-[\w-]+)\.js$/.exec(file)?.[1];
    if (!name) continue;
    const { up } = await import(new URL(file, MIGRATIONS));
    migrations[name] = { up: (db) => up(db, { dialect }) };
  }
  return migrations;
}

// On PostgreSQL, Kysely holds an advisory lock meanwhile, so any number of processes may start at once.
async function migrate(db, dialect) {
  const provider = { getMigrations: () => listMigrations(dialect) };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}

/** A Kysely instance on the database that the settings name, with every migration applied. */
export async function openDatabase({ databaseUrl, dataDir }) {
  let db;
  try {
    db = new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });
    await migrate(db, databaseUrl ? 'postgres' : 'sqlite');
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Could not open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
