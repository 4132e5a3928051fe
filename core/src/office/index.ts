export * from './planRequests';
export * from './replies';
export * from './roster';
export * from './wording';
