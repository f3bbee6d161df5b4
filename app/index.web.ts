import './locales/i18n';
// It listens for the tap that unlocks sound. Metro would otherwise not run it until the first alert.
import './services/device/chime';
import { registerRootComponent } from 'expo';
import { App } from './App';

// React Native for Web catches an error as it loads. With the whole script still on the stack, Chromium would parse it all again to place that.
queueMicrotask(() => registerRootComponent(App));
