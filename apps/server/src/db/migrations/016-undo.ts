export const undo = [
  `alter table events add column restored_at timestamptz`,
  `alter table batches add column ending text`,
  `alter table edits add column replaced_edit_id uuid, add column remade_from text`,
];
