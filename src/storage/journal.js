import { decodeChange, encodeChange } from './encoding';
import { KEYS, namesIn } from './keys';

/**
 * Recent changes, each under a key of its own. Saving writes one small value and needs no lock, so it costs what
 * changed, and two tabs cannot overwrite each other. Now and then the journal is filed in the archive.
 */
export function createJournal(disk) {
  const entries = new Map();

  function add(change) {
    entries.set(change.version, change);
    disk.put(KEYS.journal + change.version, encodeChange(change), { vital: true });
  }

  return {
    add,
    size: () => entries.size,
    changes: (kind) => [...entries.values()].filter((change) => !kind || change.kind === kind),

    /** Reads those of the keys that are the journal's, and returns their changes. */
    async read(keys) {
      const wanted = namesIn(KEYS.journal, keys).map((version) => KEYS.journal + version);
      const changes = (await disk.readValues(wanted, decodeChange)).filter(Boolean);
      for (const change of changes)
        if (change.sent || !entries.has(change.version)) entries.set(change.version, change);
      return changes;
    },

    markSent(versions) {
      for (const version of versions) if (entries.has(version)) add({ ...entries.get(version), sent: true });
    },

    remove(changes) {
      for (const { version } of changes) {
        entries.delete(version);
        disk.put(KEYS.journal + version, null);
      }
    },
  };
}
