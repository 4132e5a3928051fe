export { default } from './Journal';
