import { createDeviceServices } from '@/services/device/device-services';
import { parseSettings } from '@/services/device/settings';
import { createRuntime } from '@/stores/runtime';

import { createDonationStore } from './donation-store';
import { hostWindow } from './host-window';
import { createOverlay } from './overlay';
import { createPushReceiver } from './push-receiver';
import { createRehearsalRuntime } from './rehearsal-runtime';
import { createComposer, createDialer } from './telephony';

const settings = parseSettings(
  {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  },
  { allowsCleartext: true },
);
const hubUrl = process.env.EXPO_PUBLIC_DEV_HUB_URL;
if (!hubUrl) throw new Error('EXPO_PUBLIC_DEV_HUB_URL is not set. Start with `npm run dev`.');

const deviceServices = createDeviceServices(settings);
export const overlay = createOverlay(deviceServices.clock);

const services = {
  ...deviceServices,
  composer: createComposer(overlay, hostWindow),
  dialer: createDialer(overlay, hostWindow),
  donationStore: createDonationStore(overlay),
  pushGateway: createPushReceiver(hubUrl, hostWindow?.role ?? deviceServices.createId()),
};

export const runtime = hostWindow?.role
  ? createRehearsalRuntime(services, { hostWindow, role: hostWindow.role, overlay })
  : createRuntime(services);
