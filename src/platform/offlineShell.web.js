/** Has the browser keep every file of the app, so that it starts with no connection. It needs HTTPS or localhost. */
export function keepAppOffline() {
  if (__DEV__) return;
  const register = () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  if (document.readyState === 'complete') register();
  else window.addEventListener('load', register, { once: true });
}
