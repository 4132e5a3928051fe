export * from './fakes';
export * from './records';
export * from './renderApp';
