export { default } from './TaskList';
