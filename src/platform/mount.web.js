// Expo's own entry would bring its native-module runtime into the first download.
import { AppRegistry } from 'react-native';

export function mountApp(Root) {
  AppRegistry.registerComponent('main', () => Root);
  AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
}
