// What the web page and the app's viewer share. Only their views differ. Nothing here loads zod.
export * from './feed';
export * from './hooks';
export * from './session';
export * from './visit';
export * from './wording';
