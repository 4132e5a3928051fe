export { default } from './ReadingHistory';
