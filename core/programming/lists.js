export const removeAt = (items, index) => items.filter((_, at) => at !== index);

export const insertAt = (items, index, item) => [...items.slice(0, index), item, ...items.slice(index)];

export const replaceAt = (items, index, item) => items.map((old, at) => (at === index ? item : old));

export const moveItem = (items, from, to) => insertAt(removeAt(items, from), to, items[from]);

/** Where a row of a list lands when dragged by `offset`: past every neighbour whose middle it has crossed. */
export function dropIndex(heights, from, offset) {
  const direction = Math.sign(offset);
  let [to, left] = [from, Math.abs(offset)];
  while (direction !== 0 && left > heights[to + direction] / 2) {
    to += direction;
    left -= heights[to];
  }
  return to;
}
