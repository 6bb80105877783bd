export * from './decisions';
export * from './looks';
export * from './similarity';
