export const namedBooks: string[] = [];
