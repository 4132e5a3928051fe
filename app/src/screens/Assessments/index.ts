export { default } from './Assessments';
