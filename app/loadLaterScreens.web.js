export const loadLaterScreens = () => import('./laterScreens');
