// `crypto.randomUUID`, which expo-crypto calls, is withheld from pages on plain HTTP.
export { v4 as newId } from 'uuid';
