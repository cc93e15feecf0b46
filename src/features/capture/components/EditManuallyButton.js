import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components';

/** Opens a blank editor on top of this screen, so that Back finds the pictures still here. */
export function EditManuallyButton({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate('WorkoutEditor', date && { date });
  return <Button compact variant="secondary" icon="pencil" label={t('capture.editManually')} onPress={open} />;
}
