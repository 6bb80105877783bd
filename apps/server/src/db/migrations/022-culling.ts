export const focus = [
  `alter table cull_frames add column measured jsonb, add column lids jsonb, add column softness float8,
    add column shelved jsonb`,
  `alter table cull_settings add column spared boolean not null default false`,
];
