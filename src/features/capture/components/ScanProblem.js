import { useTranslation } from 'react-i18next';
import { openAppSettings } from '@/platform/picker';
import { Button, Callout, Text } from '@/shared/components';
import { EditManuallyButton } from './EditManuallyButton';

// With these the picture is no way on for now, and typing is.
const OFFER_EDITOR = ['offline', 'unreadable', 'scannerBusy', 'tooMuchText'];

/** Says what went wrong, and offers the way on. `hint` adds to "Needs connection"; `date` is the day that a blank workout would be for. */
export function ScanProblem({ problem, hint, date }) {
  const { t } = useTranslation();
  const offline = problem === 'offline';
  return (
    <Callout tone={offline ? 'warning' : 'error'} message={t(`capture.problems.${problem}`)}>
      {offline && hint && <Text variant="small">{hint}</Text>}
      {OFFER_EDITOR.includes(problem) && <EditManuallyButton date={date} />}
      {problem === 'cameraDenied' && (
        <Button
          compact
          variant="secondary"
          icon="settings"
          label={t('capture.openSettings')}
          onPress={openAppSettings}
        />
      )}
    </Callout>
  );
}
