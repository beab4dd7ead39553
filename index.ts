import './global.css';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createElement } from 'react';

import { AppRoot } from '@/components/shell/app-root';
import { composer } from '@/services/device/composer';
import { createDeviceServices } from '@/services/device/device-services';
import { dialer } from '@/services/device/dialer';
import { parseSettings } from '@/services/device/settings';
import { createRuntime } from '@/stores/runtime';

// Expo inlines a variable only where its full name is written out.
const settings = parseSettings({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

// At module level, because a headless start renders nothing and still needs the push task.
const runtime = createRuntime({
  ...createDeviceServices(settings),
  dialer,
  composer,
  pushGateway: null,
  donationStore: null,
});

registerRootComponent(() => createElement(AppRoot, { runtime, routes: ctx }));
