// "A" or "B1" orders the parts of a day, and names none of them.
export const isPartLetter = (title) => /^([a-z]\d?|\d{1,2})$/i.test(title ?? '');

/** What the coach called some blocks, if it is more than a letter. */
export const partTitle = (blocks) => blocks.find(({ title }) => title && !isPartLetter(title))?.title;
