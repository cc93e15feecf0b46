export { BoardPhoto } from './components/BoardPhoto';
