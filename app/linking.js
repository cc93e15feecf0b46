import { incomingLinks } from '@/platform/incomingLinks';
import { ATHLETE_ROUTES, ENTRY_ROUTES, TAB_ROUTES } from './routes';

export const linking = {
  ...incomingLinks,
  config: {
    // A screen opened by a link or a reload has the tabs beneath it, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_ROUTES }, ...ATHLETE_ROUTES, ...ENTRY_ROUTES },
  },
};
