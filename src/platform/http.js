import { serverUrl } from './serverUrl';

export { serverUrl };

const TIMEOUT_MS = 20_000;

function kindOf(status) {
  if (status === 401) return 'unauthorized';
  return status >= 500 ? 'server' : 'refused';
}

export function outcomeOf({ ok, status }, text) {
  let data = null;
  try {
    data = text ? JSON.parse(text) : null;
  } catch {
    // A gym's Wi-Fi portal answers 200 with its own page, which is no proof that the call arrived.
    if (ok) return { ok: false, kind: 'offline' };
  }
  if (ok) return { ok, data };
  return { ok, kind: kindOf(status), status, code: data?.error?.code, message: data?.error?.message };
}

/** One call to our server. It never throws: the answer is {ok: true, data}, or {ok: false, kind, status, code, message}. */
export async function request({ method = 'GET', path, body, form, token, signal, timeoutMs = TIMEOUT_MS }) {
  if (signal?.aborted) return { ok: false, kind: 'cancelled' };
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timeout = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(`${serverUrl()}${path}`, {
      method,
      headers: {
        accept: 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: form ?? JSON.stringify(body),
      signal: controller.signal,
    });
    return outcomeOf(response, await response.text());
  } catch {
    // Expo's fetch does not name its aborts, so the signals say what happened.
    if (signal?.aborted) return { ok: false, kind: 'cancelled' };
    return { ok: false, kind: controller.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abort);
  }
}
