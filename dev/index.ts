// Must be the first import, or Fast Refresh does not work in the browser.
import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './phone/dev-app';

registerRootComponent(DevApp);
