import { domainToASCII, domainToUnicode } from 'node:url';

function withDomain(email: string, spell: (domain: string) => string): string {
  const at = email.lastIndexOf('@') + 1;
  return email.slice(0, at) + (spell(email.slice(at)) || email.slice(at));
}

export const storedSpelling = (email: string): string => withDomain(email, domainToUnicode);

/** Browsers send an international domain in its ASCII form, and accounts may be stored under that. */
export const spellingsOf = (email: string): string[] => [storedSpelling(email), withDomain(email, domainToASCII)];
