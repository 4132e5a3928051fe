export { default } from './Article';
