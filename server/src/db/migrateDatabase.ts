import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { SOURCE_DIRECTORY } from '../sourceDirectory';
import type { Database } from './database';

const MIGRATION_DIRECTORY = new URL('db/migrations/', SOURCE_DIRECTORY);

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(
      new URL(fileName, MIGRATION_DIRECTORY),
      'utf8',
    );
    migrations[fileName] = {
      up: async db => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Kysely runs the pending migrations in one transaction, under a lock that all processes share. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
