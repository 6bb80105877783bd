export * from './decisions';
export * from './looks';
export * from './similarity';
export * from './regroup';
export * from './resemblance';
