export const focus: string[] = [];
