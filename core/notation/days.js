// A text's days. Each is `{ dayLabel, source, lines }`: its lines as written, and as plain lines without the label.
import { readDayLabel } from './dayLabels.js';
import { plainLine } from './tokens/rows.js';

const SHORT_WEEKDAY_CHARS = 5;
const AFTER_LABEL = /^[\s:,.)|/-]*(?:feira\b[\s:,-]*)?/i;

/** "Sun salutations" and "Sat on the box" begin with no day. */
function labelOf(line) {
  const label = readDayLabel(line.replace(/^[("]/, ' '));
  if (!label) return null;
  const after = line.slice(label.length);
  const setOff = /^\s*($|[:,.)|/("-])/.test(after) || /^ (amrap|emom|for time|rest|\d)/i.test(after);
  if (label.length <= SHORT_WEEKDAY_CHARS && label.dayNumber == null && !setOff) return null;
  const dayLabel = line.slice(0, label.length).replace(/^[("]|\.$/g, '');
  return { ...label, dayLabel, rest: after.replace(AFTER_LABEL, '') };
}

export function splitDays(text) {
  const days = [{ dayLabel: null, source: [], lines: [] }];
  for (const written of text.split(/\r\n|[\n\r\u2028\u2029]/)) {
    const line = plainLine(written);
    const label = labelOf(line);
    const day = days.at(-1);
    // A date under its weekday, or a weekday under its date, is the same day.
    const completes =
      label && day.label && day.lines.length === 0 && (label.weekday == null) !== (day.label.weekday == null);
    if (completes) day.dayLabel += ` ${label.dayLabel}`;
    else if (label) days.push({ label, dayLabel: label.dayLabel, source: [], lines: [] });
    days.at(-1).source.push(written);
    const content = label ? label.rest : line;
    if (content) days.at(-1).lines.push(content);
  }
  return days.filter((day) => day.label || day.lines.length > 0);
}
