export { default } from './TaskProgress';
