export const signUpLinks: string[] = [];
