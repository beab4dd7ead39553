import type { Services } from '@/services/services';

import { clock } from './clock';
import { createId } from './create-id';
import { haptics } from './haptics';
import { keepScreenAwake } from './keep-awake';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { location } from './location';
import { logger } from './logger';
import { mapsApp } from './maps-app';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import type { Settings } from './settings';
import { sharing } from './sharing';
import { createSoundPlayer } from './sounds';
import { createStorage } from './storage';
import { systemSettings } from './system-settings';
import { createTileMap } from './tile-map';
import { tokenStorage } from './token-storage';

/** The dialer and the composer are left out, so that a development bundle cannot contain them. */
type DeviceServices = Omit<Services, 'dialer' | 'composer' | 'pushGateway' | 'donationStore'>;

/**
 * Never throws or waits. Call it once, at an entry point's module level, because it defines the
 * headless push task.
 */
export function createDeviceServices({ apiUrl, mapboxToken }: Settings): DeviceServices {
  return {
    clock,
    haptics,
    lifecycle,
    locale,
    location,
    logger,
    mapsApp,
    network: createNetwork(apiUrl),
    notifier: createNotifier(),
    sharing,
    sounds: createSoundPlayer(),
    storage: createStorage(),
    systemSettings,
    TileMap: mapboxToken === null ? null : createTileMap(mapboxToken),
    tokenStorage,
    createId,
    keepScreenAwake,
    loadBorders: () => import('@nearhand/domain/country'),
  };
}
