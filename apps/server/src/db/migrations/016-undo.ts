export const undo = [
  `alter table events add column restored_at timestamptz`,
  `alter table batches add column ending text`,
  `alter table edits add column replaced_edit_id uuid, add column remade_from text`,
  // Earlier releases did not record it. Unless the photo had been reverted, it was the version before.
  `update edits set replaced_edit_id = earlier.id
    from (
      select id as next_id, lag(id) over (partition by photo_id order by position) as id from edits where state = 'done'
    ) earlier
    where edits.id = next_id and earlier.id is not null`,
];
