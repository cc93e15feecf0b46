export { BlockCards } from './components/BlockCards';
export { useAssignWeek, useOpenEditor } from './hooks/useOpenEditor';
