export { default } from './VisitSummary';
