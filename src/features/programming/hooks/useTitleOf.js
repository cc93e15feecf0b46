import { useTranslation } from 'react-i18next';
import { suggestTitle } from '@core/programming/outline';

/** `titleOf(blocks)` names a workout that the coach left unnamed. */
export function useTitleOf() {
  const { t } = useTranslation();
  return (blocks) => suggestTitle(blocks, (format) => t(`common.formats.${format}`));
}
