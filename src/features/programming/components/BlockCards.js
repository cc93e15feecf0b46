import { Fragment } from 'react';
import { timedIndexes } from '@core/programming/outline';
import { BlockCard } from './BlockCard';

/** A day's blocks to read, lettered as on Detail. `renderAfter(block)` adds something below a card. */
export function BlockCards({ blocks, renderAfter }) {
  const indexes = timedIndexes(blocks);
  return blocks.map((block, at) => (
    <Fragment key={at}>
      <BlockCard block={block} index={indexes[at]} />
      {renderAfter?.(block)}
    </Fragment>
  ));
}
