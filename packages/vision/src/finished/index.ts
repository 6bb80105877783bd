export * from './kinship';
export * from './match';
