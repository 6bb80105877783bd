export const signUpLinks = [
  // These let in whoever typed the address first. A link proves more.
  `drop table invitations`,
  `create table invitations (
    token_hash text primary key,
    email_hash text,
    expires_at timestamptz not null
  )`,
];
