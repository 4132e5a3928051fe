export * from './clinicChanges';
export * from './routines';
