export const keys: string[] = [];
