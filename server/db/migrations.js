import { Migrator, sql } from 'kysely';

// Applied in order of name. A released migration is never edited: add another.
const MIGRATIONS = {
  '001-accounts': [
    sql`create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      granted boolean not null default false,
      receipt_expires_at timestamptz,
      created_at timestamptz not null default now()
    )`,
    sql`create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null default now()
    )`,
    sql`create index on sessions (user_id)`,
    sql`create table counters (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    )`,
  ],
  '002-ai-history': [
    sql`create table ai_history (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      request_id text not null,
      habit_id text not null,
      reply text,
      claim uuid not null,
      claimed_until timestamptz not null,
      created_at timestamptz not null default now(),
      primary key (user_id, kind, request_id)
    )`,
    sql`create index on ai_history (created_at)`,
  ],
};

const asMigration = (statements) => ({
  async up(db) {
    for (const statement of statements) await statement.execute(db);
  },
});

/** Kysely holds a database lock meanwhile, so several processes may start at once. */
export async function migrate(db) {
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, up]) => [name, asMigration(up)]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
