import { Page } from '@/shared/components';

export const SignInScreen = () => <Page root title="SignInScreen" />;
