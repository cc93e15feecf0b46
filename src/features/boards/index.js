export { BoardsHost } from './components/BoardsHost';
