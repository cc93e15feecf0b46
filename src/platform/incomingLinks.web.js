// The navigator reads the address bar by itself.
export const incomingLinks = { prefixes: [] };
