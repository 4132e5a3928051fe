export * from './advice';
export * from './entry';
export * from './pairing';
export * from './statistics';
export * from './targetClass';
export * from './thinning';
export * from './typedNumber';
export * from './units';
