// Finds the movement's name in what is left of a row once its numbers are read.
import { catalogue } from '../../movements/catalogue.js';
import { singular, wordsOf } from '../../movements/spelling.js';
import { knownPart, nameOf } from '../../movements/variants.js';
import { blank } from '../tokens/scan.js';
import { JOINING_WORDS, LEAD_WORDS, MANNER_WORDS, PROSE_WORDS } from './vocabulary.js';

const WORD = /c ?[&+] ?j(?:erk)?s?\b|[a-zà-öø-ÿа-я]+(?:2[a-z]+)?(?:'[a-z]?)?|&/gi;
const INSIDE_A_PHRASE = /^(?:\.? ?|-|- )$/;
const SHORTEST_MISSPELT_CHARS = 5;
const LONGEST_WORD_CHARS = 24;
const MOST_EXTRA_WORDS = 4;
/** Words that follow a movement and change it. Any others after a known name are a remark. */
const NAME_TAILS =
  /^(?:(?:over|to|onto|through|facing)\b.+|hold|overs?|complex|hand release|steps?|negatives?|pulls?|jumps?|and .+|machine|ups?)$/;

const withOneLetterLess = (word) => [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));

let spellingHelp;
function catalogueWords() {
  if (spellingHelp) return spellingHelp;
  const words = new Set([...catalogue().spellings.values()].flatMap(({ spelling }) => wordsOf(spelling).map(singular)));
  const long = [...words].filter((word) => word.length >= SHORTEST_MISSPELT_CHARS);
  const near = new Map(long.flatMap((word) => [word, ...withOneLetterLess(word)].map((typo) => [typo, word])));
  return (spellingHelp = { words, near });
}

const isKnownWord = (word) => catalogueWords().words.has(singular(word)) || knownPart([word]) != null;

/** Mends one wrong, missing or extra letter, or a lost space: "thursters", "DBSNATCH". */
function respell(word) {
  if (word.length < SHORTEST_MISSPELT_CHARS || word.length > LONGEST_WORD_CHARS) return [word];
  if (isKnownWord(word) || PROSE_WORDS.has(word) || MANNER_WORDS.has(word)) return [word];
  for (let cut = 2; cut < word.length - 2; cut++) {
    const halves = wordsOf(`${word.slice(0, cut)} ${word.slice(cut)}`);
    if (halves.every(isKnownWord) && knownPart(halves)) return halves;
  }
  const stem = singular(word);
  const { near } = catalogueWords();
  const meant = [stem, ...(stem.length > SHORTEST_MISSPELT_CHARS ? withOneLetterLess(stem) : [])].map((typo) =>
    near.get(typo),
  );
  return [meant.find((known) => known?.[0] === word[0]) ?? word];
}

/** Runs of words with only spaces or hyphens between them. Each word is `{ word, from, to }`. */
function phrasesOf(text) {
  const phrases = [];
  let end = null;
  for (const { 0: written, index: from } of text.matchAll(WORD)) {
    if (end == null || !INSIDE_A_PHRASE.test(text.slice(end, from))) phrases.push([]);
    end = from + written.length;
    phrases.at(-1).push({ written, from, to: end });
  }
  return phrases.map((phrase) => {
    const spell = ({ written }) => wordsOf(phrase.length > 1 && /^ab$/i.test(written) ? 'abs' : written);
    return phrase.flatMap((each) => spell(each).map((word) => ({ ...each, word })));
  });
}

const plainWords = (words) => words.map(({ word }) => word);

function nameIn(phrase) {
  const spelt = phrase.flatMap((each) => respell(each.word).map((word) => ({ ...each, word })));
  const gains =
    (knownPart(plainWords(spelt))?.spelling.length ?? 0) > (knownPart(plainWords(phrase))?.spelling.length ?? 0);
  let words = gains ? spelt : phrase;
  while (words.length > 0 && LEAD_WORDS.has(words[0].word)) words = words.slice(1);
  const joint = words.findIndex(({ word }) => JOINING_WORDS.has(word));
  const whole = joint < 0 ? words : words.slice(0, joint);
  const manner = (each, index) =>
    MANNER_WORDS.has(each.word)
      ? each.word !== 'touch' || whole[index + 1]?.word === 'and'
      : each.word === 'and' && whole[index + 1]?.word === 'go';
  words = whole.filter((each, index) => !manner(each, index));

  const part = knownPart(plainWords(words));
  if (part && !NAME_TAILS.test(plainWords(words.slice(part.to)).map(singular).join(' ')) && words.length - part.to > 1)
    words = words.slice(0, part.to);
  if (words.length === 0) return null;
  const others = plainWords(part ? [...words.slice(0, part.from), ...words.slice(part.to)] : words);
  return {
    words,
    known: part != null,
    strangers: others.filter((word) => !isKnownWord(word)).length,
    prose: others.some((word) => PROSE_WORDS.has(word)) || others.length > MOST_EXTRA_WORDS + Number(!part),
  };
}

/**
 * The first name in a text, as `{ name, known, strangers, from, to, left }`, or null where the text is a sentence.
 * `strangers` counts its words that the catalogue lacks, and `left` is the text without it.
 */
export function findName(text) {
  const outsideBrackets = text.replace(/\([^)]*\)?/g, (inside) => '('.repeat(inside.length));
  const [first, second] = phrasesOf(outsideBrackets).map(nameIn).filter(Boolean);
  if (!first || first.prose) return null;
  // In "KB/DB snatch" the name goes on after the stroke.
  const alternative = !first.known && second?.known && !second.prose && text[first.words.at(-1).to] === '/';
  const words = alternative ? [...first.words, ...second.words.slice(1)] : first.words;
  const { known, strangers } = alternative ? second : first;
  const left = words.reduce((rest, { from, to }) => blank(rest, from, to), text);
  return { name: nameOf(plainWords(words)), known, strangers, from: words[0].from, to: words.at(-1).to, left };
}
