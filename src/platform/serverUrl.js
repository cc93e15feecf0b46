/** Set when the app is bundled; `npm run phone` sets it for development. */
export const serverUrl = () => (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8787').replace(/\/+$/, '');
