/** Stands in for each character that has been read. It is unprintable, and of one byte, which patterns match faster. */
export const READ = '\x81';

export const source = String.raw;

/** A regular expression from parts. It ignores case, and a space in it matches one space or none. */
export const pattern = (...parts) => new RegExp(source(...parts).replace(/ (?![^[]*\])/g, ' ?'), 'gi');

export const blank = (text, from, to) => text.slice(0, from) + READ.repeat(to - from) + text.slice(to);

/**
 * Applies a table of `{ pattern, read }` in order. `read(groups, match)` returns a token's fields, or null to pass.
 * Returns the tokens in reading order, each with `from` and `to`, and the text with them blanked out.
 */
export function scan(text, table) {
  const tokens = [];
  let left = text;
  for (const rule of table) {
    rule.pattern.lastIndex = 0;
    for (let match = rule.pattern.exec(left); match; match = rule.pattern.exec(left)) {
      // A pattern that only looks ahead would match the same place for ever.
      if (match[0] === '') {
        rule.pattern.lastIndex += 1;
        continue;
      }
      const fields = rule.read(match.slice(1), match);
      if (!fields) continue;
      const to = match.index + match[0].length;
      tokens.push(Object.assign(fields, { from: match.index, to }));
      left = blank(left, match.index, to);
    }
  }
  return { tokens: tokens.sort((a, b) => a.from - b.from), left };
}

const GAPS = new RegExp(`[${READ}()]+`);
const EDGES = /^[\s,;:.@=/|*+&–-]+|[\s,;:@=/|*+&–-]+$/g;

/** What is left of a text, fit to be kept as a note. */
export const leftover = (left) =>
  left
    .split(GAPS)
    .map((piece) => piece.replace(EDGES, ''))
    .filter((piece) => /[^\s.'"…]/.test(piece))
    .join(', ');
