export const editOutcomes: string[] = [];
