import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { blockLetter, timedIndexes } from '@core/programming/outline';
import { isPlayable } from '@core/records/blockProblems';
import { clockGroups } from '@core/rounds';
import { Button } from '@/shared/components';
import { formatColors } from '@/shared/theme';
import { BlockCard } from '../BlockCard';
import { LastResult } from './LastResult';

/** The day's blocks. The last block of each clock carries last time's result, and a way to time that part alone. */
export function WorkoutBlocks({ blocks, onStartBlock }) {
  const { t } = useTranslation();
  const groups = useMemo(() => clockGroups(blocks), [blocks]);
  const indexes = timedIndexes(blocks);
  const lettersOf = (group) => group.map((block) => blockLetter(indexes[blocks.indexOf(block)])).join('+');

  return blocks.map((block, at) => {
    const group = groups.find((each) => each.at(-1) === block);
    return (
      <BlockCard key={block.id} interactive block={block} index={indexes[at]}>
        {group && <LastResult group={group} />}
        {group?.every(isPlayable) && groups.length > 1 && (
          <Button
            compact
            variant="secondary"
            icon="play"
            accent={formatColors[block.format]}
            label={t('programming.detail.startBlock', { letter: lettersOf(group) })}
            onPress={() => onStartBlock(group[0].id)}
          />
        )}
      </BlockCard>
    );
  });
}
