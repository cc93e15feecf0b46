// Google won't send a phone straight back to an app's scheme, so it comes to this page, which passes the answer on.
// The answer is in the fragment, which a browser never sends to the server.
import { GOOGLE_RETURN_LINK } from '../../../core/googleSignIn.js';

export const RETURN_PATH = '/auth/google/return';

const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="dark" />
  <title>Workout Timer Log</title>
  <main style="margin-top: 40vh; text-align: center; font: bold 20px system-ui">
    <a href="${GOOGLE_RETURN_LINK}" style="padding: 24px">Continue in the app</a>
  </main>
  <script src="${RETURN_PATH}.js"></script>
</html>`;

// Some browsers open an app only from a tap, so the link stays.
const SCRIPT = `const link = document.querySelector('a');
link.href += location.hash;
location.replace(link.href);`;

export function addReturnPage(app) {
  const options = { schema: { hide: true } };
  app.get(RETURN_PATH, options, (_request, reply) => reply.type('text/html; charset=utf-8').send(PAGE));
  app.get(`${RETURN_PATH}.js`, options, (_request, reply) => reply.type('text/javascript').send(SCRIPT));
}
