import { Callout } from '@/shared/components';
import { describeFailure } from '../services/failures';

export const FailureCallout = ({ failure }) => failure && <Callout tone="error" message={describeFailure(failure)} />;
