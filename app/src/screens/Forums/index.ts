export { default } from './Forums';
