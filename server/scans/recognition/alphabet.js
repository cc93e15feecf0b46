const WRITTEN = /^[ -~À-ÿ]$/;
// The model was trained mostly on Chinese, and often picks these for marks that look the same.
const LOOK_ALIKES = new Map(
  Object.entries({
    '-': '—一─–_',
    x: '×',
    '+': '十',
    "'": '’‘′`´',
    '"': '”“″',
    ',': '、',
    '.': '。',
    '•': '·●▪■○◆',
    ':': '∶',
    '>': '→',
  }).flatMap(([mark, others]) => [mark, ...others].map((other) => [other, mark])),
);
// By hand these can't be told from digits, however sure the model is. Only the words around them can say.
const DIGIT_TWINS = new Map(
  Object.entries({
    0: 'OoDU',
    1: 'Il|[])(/\\i',
    2: 'Zz',
    4: 'YHuy',
    5: 'Ss',
    6: 'bG',
    7: 'T',
    8: 'B',
    9: 'gq',
    '/': '1',
  }).flatMap(([digit, twins]) => [...twins].map((twin) => [twin, digit])),
);
const TWIN_SHARE = 0.08;
const MIN_CHANCE = 0.0005;

function plainForm(character) {
  const plain = LOOK_ALIKES.get(character) ?? character.normalize('NFKC');
  return character === '' || plain === '•' || WRITTEN.test(plain) ? plain : null;
}

/**
 * Returns a function that turns the model's output into frames: for each step along the line, a Map from the
 * characters that a gym writes to their chance. The empty string means no character.
 */
export function frameReader(characters) {
  const usable = characters.map((character, index) => [plainForm(character), index]).filter(([mark]) => mark !== null);
  return (output) =>
    Array.from({ length: output.length / characters.length }, (_, step) => {
      const frame = new Map([['', MIN_CHANCE]]);
      const add = (mark, chance) =>
        mark !== undefined && chance > MIN_CHANCE && frame.set(mark, (frame.get(mark) ?? 0) + chance);
      for (const [mark, index] of usable) {
        const chance = output[step * characters.length + index];
        add(mark, chance);
        add(DIGIT_TWINS.get(mark), chance * TWIN_SHARE);
      }
      return frame;
    });
}
