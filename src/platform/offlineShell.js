/** A phone's code is installed with the app, so it already starts offline. */
export function keepAppOffline() {}
