import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../database/sqlite.js';
import { OperatorError } from '../errors.js';
import { requireDatabase } from './existingDatabase.js';

/** One consistent snapshot in one file, while the server goes on writing. */
function copySqlite({ dataDir }, file) {
  const database = new Sqlite(sqliteFileIn(dataDir));
  try {
    database.prepare('VACUUM INTO ?').run(file);
  } finally {
    database.close();
  }
}

async function dumpPostgres({ databaseUrl }, file) {
  // Any user of the machine can read a command's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const args = ['--format=custom', '--no-password', `--file=${file}`, `--dbname=${url}`];
  await promisify(execFile)('pg_dump', args, { env }).catch(({ code, stderr }) => {
    throw new Error(code === 'ENOENT' ? 'pg_dump is not installed.' : stderr.split('\n')[0]);
  });
}

export const backup = {
  args: ['file'],
  summary: 'Copy the whole database to a new file; the server may keep running',
  async run({ config, args }) {
    requireDatabase(config);
    const file = resolve(args.file);
    const failed = (reason) => new OperatorError(`Could not back up to ${file}: ${reason}`);
    await writeFile(file, '', { flag: 'wx', mode: 0o600 }).catch(({ code, message }) => {
      throw failed(code === 'EEXIST' ? 'that file exists.' : message);
    });
    try {
      await (config.databaseUrl ? dumpPostgres : copySqlite)(config, file);
    } catch ({ message }) {
      await rm(file);
      throw failed(message);
    }
    console.log(`Backed up to ${file}`);
  },
};
