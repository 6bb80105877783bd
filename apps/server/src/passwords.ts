import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they encode an accented letter, add a space after a word, and curl quotes and dashes. */
function plain(password: string): string {
  return password
    .normalize('NFKC')
    .trim()
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟«»]/g, '"')
    .replace(/—/g, '--')
    .replace(/–/g, '-');
}

/** A stored hash may be of the password just as it was typed. */
function formsOf(password: string): Set<string> {
  const typed = password.normalize('NFKC');
  return new Set([plain(password), typed, typed.trim()]);
}

/** The library's default is argon2id. */
export const hashPassword = (password: string): Promise<string> => hash(plain(password));

/** Without a hash it takes just as long, so that the delay does not tell which addresses have accounts. */
export async function isPassword(hashed: string | null, password: string): Promise<boolean> {
  for (const form of formsOf(password)) {
    if (hashed === null) await hash(form);
    else if (await verify(hashed, form)) return true;
  }
  return false;
}
