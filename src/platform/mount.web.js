// Expo's own entry would bring its native-module runtime into the first download. Only its chunk loader is needed.
import 'expo/src/async-require';
import { AppRegistry } from 'react-native';

export function mountApp(Root) {
  AppRegistry.registerComponent('main', () => Root);
  AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
}
