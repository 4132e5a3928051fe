export { default } from './ReportViewer';
