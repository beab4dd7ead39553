import type { Coordinates } from '@nearhand/domain/geo';
import type { PushReceiver } from '@nearhand/domain/push-gateway';

import type { Clock } from '@/lib/clock';

import type { DonationStore } from './donation-store';
import type { Haptics, SoundPlayer } from './feedback';
import type { AppLifecycle } from './lifecycle';
import type { LocationProvider } from './location';
import type { Logger } from './logger';
import type { MapsApp, TileMap } from './maps';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { SystemSettings } from './system-settings';
import type { Composer, Dialer } from './telephony';

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** The ISO code of the device's region setting. */
  getRegion(): string | null;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Null where there is no share sheet. Resolves also when the user dismisses the sheet. */
  shareText: ((text: string) => Promise<void>) | null;
}

export interface Borders {
  countriesNear(position: Coordinates): string[];
}

/** Everything that the app needs from outside. Only an entry point chooses the implementations. */
export interface Services {
  clock: Clock;
  composer: Composer;
  dialer: Dialer;
  donationStore: DonationStore | null;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  location: LocationProvider;
  logger: Logger;
  mapsApp: MapsApp;
  network: Network;
  notifier: Notifier;
  pushGateway: PushReceiver | null;
  sharing: Sharing;
  sounds: SoundPlayer;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  /** Null without a Mapbox token. */
  TileMap: TileMap | null;
  tokenStorage: TokenStorage;
  /** Returns a random UUID. */
  createId(): string;
  /** Keeps the screen on until the returned function is called. Never throws. */
  keepScreenAwake(): () => void;
  /** The borders are large, so they load after the first screen. In a browser this can fail. */
  loadBorders(): Promise<Borders>;
}
