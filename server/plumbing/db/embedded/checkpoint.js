import { open, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';

const PAGES_PER_TURN = 2000;

async function writeChangedPages(db) {
  await db.execute(sql`create extension if not exists pg_buffercache schema pg_catalog`);
  const { rows } = await db.execute(sql`select array_agg(bufferid) as ids
    from pg_buffercache where isdirty group by bufferid / ${PAGES_PER_TURN}`);
  for (const { ids } of rows) {
    await db.execute(
      sql`select count(pg_buffercache_evict(id)) from unnest(${sql.param(ids)}::int[]) id`,
    );
  }
}

async function syncChangedFiles(folder) {
  const lastCheckpoint = await stat(path.join(folder, 'global/pg_control'));
  const tables = path.join(folder, 'base');
  for (const name of await readdir(tables, { recursive: true })) {
    const file = path.join(tables, name);
    // A request's temporary file may have gone by now.
    const stats = await stat(file).catch(() => undefined);
    if (!stats?.isFile() || stats.mtimeMs <= lastCheckpoint.mtimeMs) continue;
    const handle = await open(file, 'r+');
    await handle.sync().finally(() => handle.close());
  }
}

/**
 * By itself, a checkpoint holds the connection while it writes up to 128 MB and waits for the disk.
 * Both are done for it first, with requests running. It still syncs everything, so nothing rests on that.
 */
export async function checkpointGently(db, folder) {
  await writeChangedPages(db);
  await syncChangedFiles(folder);
  await db.execute(sql`checkpoint`);
}
