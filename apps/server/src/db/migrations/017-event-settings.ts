export const eventSettings = [
  `alter table events
    add column hold_for_review boolean not null default false,
    add column arrival_preset_id uuid,
    add column guests_see text not null default 'all',
    add column downloads text not null default 'full',
    add column finished_only boolean not null default false`,
];
