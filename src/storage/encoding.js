import { readChange } from '@core/sync/changes';

const CHECKSUM_CHARS = 8;

/** FNV-1a. It notices damage; it is no defence against intent. */
export function checksum(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16).padStart(CHECKSUM_CHARS, '0');
}

/** A document has no schema here, so its checksum vouches that it is what its owner wrote. */
export function seal(value) {
  const json = JSON.stringify(value);
  return `${checksum(json)}${json}`;
}

/** The sealed value, or undefined if the text is missing or damaged. */
export function unseal(text) {
  const json = text?.slice(CHECKSUM_CHARS);
  return json && text.startsWith(checksum(json)) ? JSON.parse(json) : undefined;
}

export const encodeChange = ({ kind, id, version, record, sent }) =>
  JSON.stringify({ kind, id, version, record, sent });

/** The validated change, or undefined if the text is damaged. */
export function decodeChange(text) {
  try {
    const value = JSON.parse(text);
    const { change } = readChange(value);
    return change && value.sent === true ? { ...change, sent: true } : change;
  } catch {
    return undefined;
  }
}
