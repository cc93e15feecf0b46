import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { GestureRoot } from '@/platform/gestureRoot';
import { KeyboardProvider } from '@/platform/keyboard';
import { ErrorBoundary } from '@/shared/components';
import { fontFamilies, layoutStyles, paperTheme } from '@/shared/theme';
import { Navigation } from './Navigation';

export function App({ store }) {
  const [fontsLoaded, fontsFailed] = useFonts({ [fontFamilies.figures]: BarlowCondensed_700Bold });
  // A browser swaps the font in when it arrives; a phone would keep the fallback.
  if (!fontsLoaded && !fontsFailed && Platform.OS !== 'web') return null;
  return (
    <Provider store={store}>
      <GestureRoot style={layoutStyles.fill}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider theme={paperTheme}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <Navigation />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
