export const editOutcomes = [
  `alter table edits add column origin text not null default 'hand', add column source_key text,
    add column finished_sha256 text`,
  `update edits set origin = 'batch' where job_id in (select job_id from batches)`,
  `alter table photos add column edit_source_key text, add column edit_error text`,
  `alter table batches add column untouched integer not null default 0,
    add column left_alone jsonb not null default '{"handEdited": 0, "finished": 0}'`,
];
