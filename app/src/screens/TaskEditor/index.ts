export { default } from './TaskEditor';
