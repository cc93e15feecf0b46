import { blockLetter } from '@core/programming/outline';

/** "Block B", from a block's place among the timed ones; a note has none. */
export const blockName = (index, t) =>
  index == null ? t('common.formats.note') : t('programming.editor.blockName', { letter: blockLetter(index) });
