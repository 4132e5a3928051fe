export { default } from './ReadingEntry';
