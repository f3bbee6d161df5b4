import 'react-native-get-random-values';
import './locales/i18n';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
