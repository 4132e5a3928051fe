export * from './typedNumber';
export * from './units';
