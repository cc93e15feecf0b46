import { useTranslation } from 'react-i18next';
import { lineOf } from '@core/programming/flags';
import { timedIndexes } from '@core/programming/outline';
import { blockProblems } from '@core/records/blockProblems';
import { FixPrompt } from '../FixPrompt';
import { blockName } from './blockName';

/** Leads to the first flagged field, which may be far down the page. */
export function FirstFlag({ blocks, onOpen }) {
  const { t } = useTranslation();
  const at = blocks.findIndex((block) => blockProblems(block).length > 0);
  if (at < 0) return null;
  const block = blocks[at];
  const lineIndex = lineOf(blockProblems(block)[0].field, block);
  return (
    <FixPrompt
      message={t('programming.editor.flagged', { block: blockName(timedIndexes(blocks)[at], t) })}
      onFix={() => onOpen({ kind: lineIndex == null ? 'block' : 'line', blockId: block.id, lineIndex })}
    />
  );
}
