// A flag holds what was written in a field that could not take it. A line's field is named `lines.<index>.<field>`.
const LINE_FIELD = /^lines\.(\d+)\.(.+)$/;

/** `{ lineIndex, field }`, where `lineIndex` is null for a field of the block itself. */
export function placeOf(path) {
  const match = LINE_FIELD.exec(path);
  return match ? { lineIndex: Number(match[1]), field: match[2] } : { lineIndex: null, field: path };
}

export const lineFieldPath = (lineIndex, field) => `lines.${lineIndex}.${field}`;

function withFlags(block, flags) {
  const { flags: _old, ...rest } = block;
  return flags.length > 0 ? { ...rest, flags } : rest;
}

export const withoutFlags = (block, paths) =>
  withFlags(
    block,
    (block.flags ?? []).filter((flag) => !paths.includes(flag.field)),
  );

/** Flags `path` with `{ raw, reason }`. */
export function withFlag(block, path, { raw, reason }) {
  return withFlags(block, [...(withoutFlags(block, [path]).flags ?? []), { field: path, raw, reason }]);
}

/** Rebuilds the lines from `sources`, their old indexes in the new order, so that each flag follows its line. */
export function withLinesFrom(block, sources) {
  const flagsOn = (lineIndex) => (block.flags ?? []).filter((flag) => placeOf(flag.field).lineIndex === lineIndex);
  const movedTo = (at) => (flag) => ({ ...flag, field: lineFieldPath(at, placeOf(flag.field).field) });
  const flags = [...flagsOn(null), ...sources.flatMap((source, at) => flagsOn(source).map(movedTo(at)))];
  return withFlags({ ...block, lines: sources.map((source) => block.lines[source]) }, flags);
}

/** The line that a problem is shown on, or null where it belongs to the block or names a line that isn't there. */
export function lineOf(path, block) {
  const { lineIndex } = placeOf(path);
  return lineIndex != null && lineIndex < block.lines.length ? lineIndex : null;
}
