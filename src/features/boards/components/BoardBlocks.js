import { useState } from 'react';
import { rankBlock } from '@core/boards/ranking';
import { clockGroups } from '@core/rounds';
import { BlockCards } from '@/features/programming';
import { formatColors } from '@/shared/theme';
import { useAccount, useProfile } from '@/state';
import { RemoveAthleteSheet } from './RemoveAthleteSheet';
import { Standings } from './Standings';

/** The workout, with the standings of each score below the last block that it covers. */
export function BoardBlocks({ board, onChanged }) {
  const { status, userId } = useAccount();
  const { unit } = useProfile();
  const [removing, setRemoving] = useState(null);
  const { blocks } = board.workoutSnapshot;
  const viewerId = status === 'signedIn' ? userId : null;
  const leaderOf = new Map(clockGroups(blocks).map((group) => [group.at(-1), group[0]]));
  const close = () => {
    setRemoving(null);
    onChanged();
  };
  return (
    <>
      <BlockCards
        blocks={blocks}
        renderAfter={(block) =>
          leaderOf.has(block) && (
            <Standings
              standings={rankBlock(board, leaderOf.get(block).id)}
              accent={formatColors[block.format]}
              unit={unit}
              viewerId={viewerId}
              canRemove={(athleteId) => viewerId === board.ownerId || viewerId === athleteId}
              onRemove={setRemoving}
            />
          )
        }
      />
      {removing && <RemoveAthleteSheet shareId={board.shareId} athlete={removing} onClose={close} />}
    </>
  );
}
