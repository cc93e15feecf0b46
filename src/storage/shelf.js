import { fileChanges } from './filing';
import { monthOfPart } from './parts';
import { DELETED, indexRow, monthOfChange, orderOf } from './summaries';

// Each read returns to the event loop, so this many index parts are the most work between two frames.
const INDEXES_PER_READ = 6;

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const oldestFirst = (a, b) => compareText(a.order, b.order) || compareText(a.id, b.id);

/**
 * The records of one kind: the archive's months, read on demand, under the journal's recent changes. Of all the
 * versions of a record that it has met, it shows the highest. `onChange` gets the months whose view changed.
 */
export function createShelf({ kind, parts, journal, exclusive, onChange }) {
  const newest = new Map();
  const openMonths = new Map();
  const notedIndexes = new WeakSet();
  let indexWanted = false;

  const allParts = () => parts.named(`${kind}/`);
  const partsOf = (month) => parts.named(`${kind}/${month}/`);
  const unindexed = () => allParts().filter((part) => !parts.indexes.has(part));
  const recentIn = (month) => journal.changes(kind).filter((change) => monthOfChange(change) === month);
  const isCurrent = ({ id, version }) => newest.get(id)?.version === version;
  const inOrder = (items) =>
    [...new Map(items.filter(isCurrent).map((item) => [item.id, item])).values()].sort(oldestFirst);

  /** Learns of a version, and returns the months whose view that changes. */
  function note({ id, version }, month) {
    const known = newest.get(id);
    if (known?.version >= version) return [];
    newest.set(id, { version, month });
    return known ? [known.month, month] : [month];
  }

  function noteIndexes(names) {
    for (const part of names) {
      const rows = parts.indexes.get(part);
      if (!rows || notedIndexes.has(rows)) continue;
      notedIndexes.add(rows);
      const month = monthOfPart(part);
      rows.forEach((row) => note(row, month));
    }
  }

  const announce = (months) =>
    onChange(
      kind,
      [...new Set(months)].filter((month) => month !== DELETED),
    );

  async function readMonths(months) {
    const contents = await parts.readLines(months.flatMap(partsOf));
    return months.flatMap((month) => {
      const changes = partsOf(month).flatMap((part) => (contents.get(part) ?? []).map(({ change }) => change));
      openMonths.set(month, changes);
      return [month, ...changes.flatMap((change) => note(change, month))];
    });
  }

  async function readSomeIndexes() {
    const batch = unindexed().sort().slice(-INDEXES_PER_READ);
    await parts.readIndexes(batch);
    noteIndexes(batch);
  }

  async function readAllIndexes() {
    while (unindexed().length) await readSomeIndexes();
  }

  /** Reads the index newest first, letting other work have the lock in between. */
  async function loadIndexUntil(isEnough) {
    while (unindexed().length && !isEnough()) await exclusive(readSomeIndexes);
  }

  const months = () => [...new Set([...allParts().map(monthOfPart), ...journal.changes(kind).map(monthOfChange)])];

  async function loadMonths(wanted) {
    const closed = () => wanted.filter((month) => !openMonths.has(month));
    if (!closed().length) return;
    if (closed().some((month) => partsOf(month).length))
      return exclusive(async () => announce(await readMonths(closed())));
    const empty = closed();
    empty.forEach((month) => openMonths.set(month, []));
    announce(empty);
  }

  function recordsIn(month, filed = openMonths.get(month) ?? []) {
    const changes = [...filed, ...recentIn(month)].map((change) => ({ ...change, order: orderOf(change) }));
    return inOrder(changes).map(({ record }) => record);
  }

  return {
    isCurrent,
    loadMonths,
    recordsIn,
    isOpen: (month) => openMonths.has(month),
    versionOf: (id) => newest.get(id)?.version,
    loadVersions: () => loadIndexUntil(() => false),
    /** To be trusted only once the versions are loaded. */
    isEmpty: () => [...newest.values()].every(({ month }) => month === DELETED),
    hasIndex: () => indexWanted,

    /** After changes have entered or left the journal. */
    noteRecent: (changes) =>
      announce(changes.flatMap((change) => [monthOfChange(change), ...note(change, monthOfChange(change))])),

    /** Opens the month that holds a record, if any does. */
    async locate(id) {
      await loadIndexUntil(() => newest.has(id));
      const month = newest.get(id)?.month;
      if (month && month !== DELETED) await loadMonths([month]);
    },

    async loadIndex() {
      if (indexWanted) return;
      if (unindexed().length) await loadIndexUntil(() => false);
      if (indexWanted) return;
      indexWanted = true;
      announce(months());
    },

    summariesIn(month) {
      const filed = partsOf(month).flatMap((part) => parts.indexes.get(part) ?? []);
      return inOrder([...filed, ...recentIn(month).map(indexRow)]).map(({ summary }) => summary);
    },

    /** Every record, oldest first, without keeping any in memory. */
    async readAll() {
      await loadIndexUntil(() => false);
      const records = [];
      for (const month of months().sort()) {
        if (month === DELETED) continue;
        await exclusive(async () => {
          const lines = [...(await parts.readLines(partsOf(month))).values()].flat();
          const filed = lines.map(({ change }) => change);
          records.push(recordsIn(month, filed));
        });
      }
      return records.flat();
    },

    // The rest run inside the lock.
    readMonths: async (wanted) => announce(await readMonths(wanted)),
    readAllIndexes,

    async file(changes) {
      await readAllIndexes();
      const touched = await fileChanges(parts, kind, changes);
      const reopened = await readMonths(touched.filter((month) => openMonths.has(month)));
      const noted = changes.flatMap((change) => note(change, monthOfChange(change)));
      if (touched.length) announce([...touched, ...reopened, ...noted]);
    },

    /** After another tab has changed the archive. */
    async reload() {
      const shown = [...new Set([...newest.values()].map(({ month }) => month))];
      if (indexWanted) await readAllIndexes();
      const reopened = await readMonths([...openMonths.keys()]);
      announce(indexWanted ? [...shown, ...reopened, ...months()] : reopened);
    },
  };
}
