/** Resolves when the promise does, or after `ms`, whichever is first. The promise's work goes on. */
export async function waitAtMost(ms, promise) {
  let timeout;
  await Promise.race([promise, new Promise((resolve) => (timeout = setTimeout(resolve, ms)))]);
  clearTimeout(timeout);
}
