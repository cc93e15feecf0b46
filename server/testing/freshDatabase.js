import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function runOnPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database: SQLite, or PostgreSQL when TEST_DATABASE_URL is set. */
export async function freshDatabase() {
  const dataDir = await mkdtemp(join(tmpdir(), 'workout-timer-log-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { env: { DATA_DIR: dataDir }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    remove: () => Promise.all([removeFolder(), runOnPostgres(`drop database ${name} with (force)`)]),
  };
}
