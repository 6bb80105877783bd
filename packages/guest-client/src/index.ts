// What the web page and the app's viewer share. Only their views differ. Nothing here loads zod.
export * from './choice';
export * from './downloads';
export * from './feed';
export * from './find-me';
export * from './hooks';
export * from './session';
export * from './visit';
export * from './wording';
