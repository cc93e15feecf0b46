import { registerRootComponent } from 'expo';
import '@/platform/validation';
import '@/shared/copy';
import { createAppStore, startApp } from '@/state';
import { App } from './App';

// Reading the device starts before the first render, so the two overlap.
const store = createAppStore();
store.dispatch(startApp());

registerRootComponent(() => <App store={store} />);
