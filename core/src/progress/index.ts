export * from './historyDays';
export * from './planChanges';
export * from './slips';
export * from './streaks';
export * from './taskHistory';
export * from './weeks';
