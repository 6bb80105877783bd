export const system = [
  `create table secrets (name text primary key, value text not null)`,
  // Unlogged: counting a request should not cost a write to disk.
  `create unlogged table rate_limits (key text primary key, hits integer not null, resets_at timestamptz not null)`,
];
