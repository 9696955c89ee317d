import { sql } from 'drizzle-orm';

const freshId = (column) => sql`md5(${column}::text || copy)::uuid`;
const freshText = (column) => sql`${column} || '-' || copy`;

// Columns other than ids that must differ from copy to copy.
const KEYS = ['phone_e164', 'phone_key', 'invitee_key', 'key', 'url', 'gateway_ref'];
const HOLDERS = ['user_id', 'owner_id', 'tenant_id'];

function copiedValue({ name, type }, regularId) {
  const column = sql.identifier(name);
  if (HOLDERS.includes(name)) {
    return sql`case when copy % 10 = 1 and ${column} is not null then ${regularId}::uuid
      else ${freshId(column)} end`;
  }
  if (type === 'uuid') return freshId(column);
  if (KEYS.includes(name)) return freshText(column);
  if (name === 'bands') return sql`array(select band # hashint4(copy) from unnest(bands) band)`;
  return column;
}

/**
 * Makes every table `times` as large, with copies of its rows that refer to one another as the
 * originals do. Every tenth copy belongs to one regular user, so that their lists grow too.
 */
export async function multiplyRows(db, times, regularId) {
  const { rows: tables } = await db.execute(sql`
    select table_name::text as name,
      json_agg(json_build_object('name', column_name, 'type', data_type)) as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_identity = 'NO'
    group by table_name`);
  const list = (parts) => sql.join(parts, sql`, `);
  let rowCount = 0;
  await db.transaction(async (tx) => {
    // Turns off foreign keys and triggers, so that the order of the tables does not matter.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const { name, columns } of tables) {
      const table = sql`${sql.identifier(name)}`;
      await tx.execute(sql`
        insert into ${table} (${list(columns.map((column) => sql.identifier(column.name)))})
        select ${list(columns.map((column) => copiedValue(column, regularId)))}
        from generate_series(1, ${times - 1}::int) copy, ${table}
        on conflict do nothing`);
      rowCount += await tx.$count(table);
    }
  });
  await db.execute(sql`vacuum analyze`);
  return rowCount;
}
