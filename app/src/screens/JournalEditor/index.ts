export { default } from './JournalEditor';
