export * from './dialogue';
export * from './items';
export * from './look';
export * from './sentence';
export * from './setPieces';
export * from './world';
