import { existsSync } from 'node:fs';
import { openDatabase } from '../database/index.js';
import { sqliteFileIn } from '../database/sqlite.js';
import { OperatorError } from '../errors.js';

/** Run from the wrong folder, a command would otherwise make an empty database and work on that. */
export function requireDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl || existsSync(sqliteFileIn(dataDir))) return;
  throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`);
}

export async function withExistingDatabase(config, work) {
  requireDatabase(config);
  const db = await openDatabase(config);
  try {
    await work(db);
  } finally {
    await db.destroy();
  }
}
