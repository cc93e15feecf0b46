import { Page } from '@/shared/components';

export const TodayScreen = () => <Page root title="TodayScreen" />;
