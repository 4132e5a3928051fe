export { default } from './More';
