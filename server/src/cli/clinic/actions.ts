export { LIBRARY } from '../../records/feeds';
export * from './context';
export * from './fileActions';
export * from './recordActions';
export * from './rosterActions';
export * from './taskActions';
