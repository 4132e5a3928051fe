export { default } from './ReadingEditor';
