export { RecordRow } from './components/RecordRow';
