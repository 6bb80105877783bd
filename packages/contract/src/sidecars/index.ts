export * from './folder';
export * from './xmp';
