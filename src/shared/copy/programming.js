export const programming = {};
