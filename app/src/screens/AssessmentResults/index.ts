export { default } from './AssessmentResults';
