export const subjectsKeptOut: string[] = [];
