import * as Linking from 'expo-linking';

/** How the navigator hears of links: the one that launched the app, and those that arrive while it runs. */
export const incomingLinks = {
  // The first is Expo Go's own address in development.
  prefixes: [Linking.createURL('/'), 'workouttimerlog://', 'https://*'],
  getInitialURL: Linking.getInitialURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
