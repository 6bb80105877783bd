export const feedback = [
  `create table feedback (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    text text not null,
    screenshot_key text,
    created_at timestamptz not null default now()
  )`,
  `create index on feedback (user_id)`,
];
