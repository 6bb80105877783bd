export const undoMerge = [
  `alter table subjects
    add column earlier_epochs integer[] not null default '{}',
    add column before_merge jsonb`,
];
