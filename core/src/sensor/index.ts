export * from './figures';
export * from './runs';
export * from './series';
