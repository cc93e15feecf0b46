import fc from 'fast-check';

const SETTINGS = { seed: 20250106, numRuns: 200 };

/** Checks a property on the same values every run: `holds(...arbitraries, check)`. */
export const holds = (...property) => fc.assert(fc.property(...property), SETTINGS);
