export const pipeline: string[] = [];
