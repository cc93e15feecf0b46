// Keeps the gesture library out of the first download. On the web, a screen with gestures brings its own root.
export { View as GestureRoot } from 'react-native';
