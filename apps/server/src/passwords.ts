import { hash, verify } from '@node-rs/argon2';

// Normalised, because keyboards differ in how they encode an accented letter. The library's default is argon2id.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));
export const isPassword = (hashed: string, password: string): Promise<boolean> =>
  verify(hashed, password.normalize('NFKC'));
