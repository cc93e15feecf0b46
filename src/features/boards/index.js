export const BoardsHost = () => null;
