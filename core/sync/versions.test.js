import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDeletion, nextVersion, VERSION_PATTERN } from './versions.js';

const anEdit = fc.record({ now: fc.integer({ min: -1e12, max: 1e14 }), deleted: fc.boolean(), randomId: fc.uuid() });

test('each edit outranks the one before, whatever the clock says', () => {
  const property = fc.property(fc.array(anEdit), (edits) => {
    let previous;
    for (const edit of edits) {
      const version = nextVersion(previous, edit);
      assert.match(version, VERSION_PATTERN);
      assert.deepEqual([version > (previous ?? ''), isDeletion(version)], [true, edit.deleted]);
      previous = version;
    }
  });
  fc.assert(property, { seed: 1 });
});
