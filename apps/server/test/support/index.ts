export * from './account';
export * from './samples';
export * from './server';
export * from './process';
export * from './data-folder';
