// Text as it is pasted, typed or recognised in a photo, made into plain rows.
import { findMovement } from '../../movements/index.js';
import { READ } from './scan.js';

const SAME_MEANING = [
  [/[\u200B-\u200F\uFEFF\uFE0F\u00AD]/g, ''],
  [new RegExp(`[^\\S\\n]+|${READ}`, 'g'), ' '],
  [/[‐-―−]/g, '-'],
  [/[‘’‚′´`]/g, "'"],
  [/[“”„«»″]|''/g, '"'],
  [/[×✕]/g, 'x'],
  [/…/g, '...'],
  [/[[{（]/g, '('],
  [/[\]}）]/g, ')'],
  [/：/g, ':'],
  [/&amp;/gi, '&'],
  [/\*\*|__/g, ''],
  [/(\d ?)?([½¼¾])/g, (_, whole = '0', part) => whole.trim() + { '½': '.5', '¼': '.25', '¾': '.75' }[part]],
];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const MORE_NUMBER_WORDS = { fifteen: 15, twenty: 20, thirty: 30, forty: 40, fifty: 50 };
const NUMBER_WORD = [...NUMBER_WORDS, ...Object.keys(MORE_NUMBER_WORDS)].join('|');
const valueOfWord = (word) => MORE_NUMBER_WORDS[word.toLowerCase()] ?? NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;

const SAME_NUMBER = [
  [
    new RegExp(
      `\\b(${NUMBER_WORD})(?=[ -](?:rounds?|sets?|min|sec|rep|mile|rft))|(?<=teams? of )(?:${NUMBER_WORD})\\b`,
      'gi',
    ),
    valueOfWord,
  ],
  [/(?<![\d,.])(\d{1,2})[,.](\d00|\d50)(?![\d,]| ?(?:k|lb|mi))/gi, '$1$2'],
  [/(?<![\d,])(\d{1,2}),(\d{3})(?![\d,])/g, '$1$2'],
  [/(?<![\d,])(\d+),(\d\d?)(?![\d]|,\d)/g, '$1.$2'],
  [/\b(?:(\d) )?([13])\/([24])(?=[ -]?(?:mile|pood|body|bw))/gi, (_, whole = 0, over, under) => +whole + over / under],
  // A photo's zeros are often read as the letter.
  [/(?<=\b\d+|\d:)o+(?=\d|\b|m\b|kg)/gi, (letters) => '0'.repeat(letters.length)],
];

const BULLET =
  /^(?:[\s*•·▪●○◦■□►▶➤→✓✔>~_=]|-(?!$)|[+#](?=[ #].)|[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2600-\u263F\u2643-\u27BF])+/;
const LONGEST_ROW_CHARS = 300;

/** Some exports drop their line breaks: "4 ROUNDS:12 Burpees9 Thrusters (95/65)Rest 1:00". */
const LOST_BREAK =
  /(?<=[a-z]{3}|[a-z]\.|[Uu]p|\))(?=[A-Z][a-z]|[A-Z]{2})|(?<=[A-Za-z]{2}[a-wyzA-WYZ]|[Uu]p|\)|[a-z]\.)(?=\d+(?:[/-]\d+)*(?: [A-Za-z]{2}|-\d| x |m |' |:\d\d ))|(?<=\d|[A-Z]{3})(?=(?:[A-Z][a-z]{2,}))(?<!^\d+|[ /(]\d+|[ ][A-Z])|(?<=[a-z)])(?=\*[A-Z ])/;
const ONE_WORD = /(?:cross|air|ski|row|bike|you|wod|lu|sugar|comp|amrap|emom|cap|min|every|rest)$/i;
const SENTENCE_BREAK =
  /(?<=[a-z)]{2}[.!?]|;) (?=\S)(?<!\b(?:lbs?|ft|cal|min|sec|in|kg|scap|alt|max|approx|vs|pd|rds?|med|deg|mon|tue|wed|thu|fri|sat|sun)\. )/i;

const applying = (rules) => (text) => rules.reduce((result, [from, to]) => result.replace(from, to), text);

function mendBreaks(line) {
  const rows = [];
  for (const piece of line.split(LOST_BREAK)) {
    const [before, after] = [/[a-z]*$/i.exec(rows.at(-1)?.slice(-20) ?? '')[0], /^[a-z]*/i.exec(piece)[0]];
    const joined = before && after && findMovement(before + after);
    if (ONE_WORD.test(before) && before.length < 6 && !(after && findMovement(before) && !joined))
      rows[rows.length - 1] += piece;
    else if (joined && !joined.variantOf) rows[rows.length - 1] += piece;
    else rows.push(piece);
  }
  return rows;
}

export const plainLine = (line) => applying(SAME_MEANING)(line).replace(BULLET, '').trim();

/** One line's rows, as `{ raw, text }`: `raw` is for notes, and `text` has its numbers in one form. */
export function rowsOf(line) {
  const pieces = /^note: /i.test(line) ? [line] : line.split(SENTENCE_BREAK).flatMap(mendBreaks);
  return pieces
    .map((piece) => piece.replace(BULLET, '').trim())
    .filter((raw) => /[^\s.,:|_=-]/.test(raw))
    .map((raw) => (raw.length > LONGEST_ROW_CHARS ? { raw, text: '' } : { raw, text: applying(SAME_NUMBER)(raw) }));
}
