export { BlockCard } from './components/BlockCard';
export { useAssignWeek, useOpenEditor } from './hooks/useOpenEditor';
