export const clients: string[] = [];
