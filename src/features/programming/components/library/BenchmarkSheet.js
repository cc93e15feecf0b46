import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timedIndexes } from '@core/programming/outline';
import { leadFormat } from '@core/records/formats';
import { Button, Sheet } from '@/shared/components';
import { formatColors, layoutStyles } from '@/shared/theme';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { BlockCard } from '../BlockCard';

export function BenchmarkSheet({ workout, onRepeat, onClose }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const indexes = timedIndexes(workout.blocks);
  const closeThen = (act) => () => {
    onClose();
    act(workout);
  };
  const footer = (
    <>
      <Button compact variant="secondary" label={t('programming.library.editFirst')} onPress={closeThen(openEditor)} />
      <Button
        accent={formatColors[leadFormat(workout.blocks)]}
        label={t('programming.library.doToday')}
        onPress={closeThen(onRepeat)}
      />
    </>
  );
  return (
    <Sheet title={workout.title} footer={footer} onClose={onClose}>
      <View tabIndex={0} style={layoutStyles.stack}>
        {workout.blocks.map((block, at) => (
          <BlockCard key={at} block={block} index={indexes[at]} />
        ))}
      </View>
    </Sheet>
  );
}
