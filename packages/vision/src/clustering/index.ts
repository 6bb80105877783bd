export * from './decisions';
export * from './looks';
export * from './similarity';
export * from './regroup';
export * from './resemblance';
export * from './event-face';
export * from './settle';
export * from './suggest';
