import './locales/i18n';
import { registerRootComponent } from 'expo';
import { App } from './App';

// React Native for Web catches an error as it loads. With the whole script still on the stack, Chromium would parse it all again to place that.
queueMicrotask(() => registerRootComponent(App));
