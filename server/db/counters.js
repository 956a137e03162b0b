import { sql } from 'kysely';

// Counters live in the database, so every backend process sees the same limits.

/** Counts one use in a window that opens with the first. Resolves to `{current, ttl}`. */
export async function countUse(db, key, windowMs) {
  const { rows } = await sql`
    insert into counters as old (key, count, expires_at)
    values (${key}, 1, now() + make_interval(secs => ${windowMs / 1000}))
    on conflict (key) do update set
      count = case when old.expires_at > now() then old.count + 1 else 1 end,
      expires_at = case when old.expires_at > now() then old.expires_at else excluded.expires_at end
    returning count as current, (extract(epoch from expires_at - now()) * 1000)::integer as ttl
  `.execute(db);
  return rows[0];
}

export const forgetUses = (db, key) => db.deleteFrom('counters').where('key', '=', key).execute();

/**
 * Takes one model call from today's (UTC) allowances, and resolves to whether there was one.
 * A user who is over their own cap takes nothing from everybody's.
 */
export async function takeModelCall(db, userId, { perUser, total }) {
  const day = new Date().toISOString().slice(0, 10);
  const { rows } = await sql`
    with own as (
      insert into counters as old (key, count, expires_at)
      values (${`calls:${day}:${userId}`}, 1, now() + interval '1 day')
      on conflict (key) do update set count = old.count + 1 where old.count < ${perUser}
      returning expires_at
    )
    insert into counters as old (key, count, expires_at)
    select ${`calls:${day}`}::text, 1, expires_at from own
    on conflict (key) do update set count = old.count + 1 where old.count < ${total}
    returning count
  `.execute(db);
  return rows.length > 0;
}

export const sweepCounters = (db) =>
  db
    .deleteFrom('counters')
    .where('expiresAt', '<=', sql`now()`)
    .execute();
