import { BERLIN } from '@test/fixtures/positions';
import { Platform } from 'react-native';

import { changeConnection } from './harness/fake-react-native';
import { createNativePhone, createSignedInNativePhone } from './harness/native-phone';
import { system } from './harness/system';

describe('storage', () => {
  const getEncryptionKey = () => system.mmkvFiles.get('nearhand').encryptionKey;

  it('keeps the token and the encryption key on this device, readable after the first unlock', async () => {
    await createSignedInNativePhone();

    const item = { value: expect.any(String), accessibility: 'afterFirstUnlockThisDeviceOnly' };
    expect(Object.fromEntries(system.keychainItems)).toEqual({
      'session-token': item,
      'storage-encryption-key': item,
    });
  });

  it('encrypts each install with its own 32-byte key', async () => {
    await createNativePhone();
    const firstKey = getEncryptionKey();
    await createNativePhone();

    expect(firstKey).toHaveLength(32);
    expect(getEncryptionKey()).not.toBe(firstKey);
  });

  it('starts with an unreadable keychain, and reads the old data once it is readable', async () => {
    const phone = await createNativePhone();
    phone.services.storage.setItem('key', 'value');

    phone.device.behaviors.keychain = 'fail';
    await phone.launch({ isHeadless: true });
    phone.device.behaviors.keychain = 'succeed';

    expect(phone.services.storage.getItem('key')).toBe('value');
  });

  it('discards a file that was restored from a backup without its key', async () => {
    const phone = await createNativePhone();
    phone.services.storage.setItem('key', 'value');

    system.keychainItems.clear();
    await phone.launch();

    expect(phone.services.storage.getItem('key')).toBeNull();
  });
});

describe('location', () => {
  it('measures with high accuracy', async () => {
    const { services, clock } = await createNativePhone({ position: { ...BERLIN, accuracyM: 8 } });

    expect(await services.location.getCurrentFix()).toEqual({
      kind: 'located',
      fix: { ...BERLIN, accuracyM: 8, timestamp: clock.now() },
    });
  });

  it('reports an unknown accuracy as null', async () => {
    const { services } = await createNativePhone({ position: { ...BERLIN, accuracyM: null } });

    expect(await services.location.getCurrentFix()).toMatchObject({ fix: { accuracyM: null } });
  });

  it.each([
    ['denied', { foreground: 'undetermined' }],
    ['servicesOff', { areServicesEnabled: false }],
    ['noSignal', {}],
  ])('reports %s without a dialog', async (kind, access) => {
    const { services, device } = await createNativePhone({ position: null });
    Object.assign(device.locationAccess, access);

    expect(await services.location.getCurrentFix()).toEqual({ kind });
    expect(system.shownDialogs).toEqual([]);
  });

  it.each([true, false])('reports isPrecise %s for a granted permission', async (isPrecise) => {
    const { services, device } = await createNativePhone();
    device.locationAccess.isPrecise = isPrecise;

    expect(await services.location.getAccess()).toMatchObject({ foreground: 'granted', isPrecise });
  });

  it('ends a watch that is cancelled before it has started', async () => {
    const { services, clock } = await createNativePhone();
    const [activeListener, cancelledListener] = [jest.fn(), jest.fn()];
    const fix = { ...BERLIN, accuracyM: 8, timestamp: clock.now() };
    services.location.watchFixes(activeListener);
    const cancelWatch = services.location.watchFixes(cancelledListener);

    cancelWatch();
    await clock.advance(0);
    await system.appProcess.events.fix.emit(fix);

    expect(activeListener).toHaveBeenCalledWith(fix);
    expect(cancelledListener).not.toHaveBeenCalled();
  });

  it.each(['PL', null])('returns the geocoded country %s', async (geocodedCountry) => {
    const { services } = await createNativePhone({ geocodedCountry });

    expect(await services.location.geocodeCountry(BERLIN)).toBe(geocodedCountry);
  });
});

describe('network', () => {
  it('runs no reachability probe', async () => {
    await createSignedInNativePhone();

    changeConnection('cellular');

    expect(system.libraryRequestUrls).toEqual([]);
  });

  it.each([
    [[], 0],
    [['wifi'], 0],
    [['none'], 0],
    [['none', 'wifi'], 1],
    [['cellular'], 1],
  ] as const)('counts wifi followed by %j as %i reconnects', async (types, expectedCount) => {
    const { services, clock } = await createNativePhone();
    const listener = jest.fn();
    services.network.onReconnect(listener);
    await clock.advance(0);

    types.forEach(changeConnection);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('adds no-store to the headers of a request', async () => {
    const { runtime } = await createSignedInNativePhone();
    const fetch = jest.spyOn(system, 'fetch');

    await runtime.api.account.getProfile();

    const [, { headers }] = fetch.mock.lastCall;
    expect(new Headers(headers).get('Cache-Control')).toBe('no-store');
  });
});

describe('maps app', () => {
  it('opens walking directions without an origin', async () => {
    const { services } = await createNativePhone();

    await services.mapsApp.openDirections({ lat: -33.8688, lon: 1e-7 });

    expect(system.openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=-33.86880,0.00000&dirflg=w',
        android: 'google.navigation:q=-33.86880,0.00000&mode=w',
      }),
    ]);
  });

  if (Platform.OS === 'android') {
    it('opens any maps app when Google Maps is missing', async () => {
      const { services } = await createNativePhone();
      system.unhandledUrlSchemes = ['google.navigation'];

      await services.mapsApp.openDirections(BERLIN);

      expect(system.openedUrls).toEqual(['geo:52.52000,13.40500?q=52.52000,13.40500']);
    });
  }
});

describe('lifecycle and system settings', () => {
  it('reports one change per move to or from the foreground', async () => {
    const phone = await createNativePhone();
    const listener = jest.fn();
    phone.services.lifecycle.onChange(listener);

    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('rereads the permissions on return from system settings', async () => {
    const phone = await createNativePhone();
    await phone.setForeground(false);

    phone.device.locationAccess.foreground = 'denied';
    await phone.setForeground(true);

    expect(phone.runtime.permissions.state.getState().location.foreground).toBe('denied');
  });

  if (Platform.OS === 'android') {
    it('rereads the permissions when the quick settings close', async () => {
      const { runtime, device } = await createNativePhone();

      device.locationAccess.areServicesEnabled = false;
      await system.appStateEvents.focus.emit();

      expect(runtime.permissions.state.getState().location.areServicesEnabled).toBe(false);
    });
  }

  it.each([
    ['app', 'appSettings'],
    ['locationServices', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['notifications', 'android.settings.APP_NOTIFICATION_SETTINGS'],
    ['doNotDisturb', 'android.settings.CHANNEL_NOTIFICATION_SETTINGS'],
  ] as const)('opens the closest settings page for %s', async (page, androidAction) => {
    const { services } = await createNativePhone();

    await services.systemSettings.openPage(page);

    const action = Platform.select({ ios: 'appSettings', android: androidAction });
    expect(system.sentIntents).toMatchObject([{ action }]);
  });

  it('ignores a region that is not a country', async () => {
    const { services } = await createNativePhone({ region: '419' });

    expect(services.locale.getRegion()).toBeNull();
  });
});

describe('sounds', () => {
  it('sets the mixing mode before the first sound, and plays from the start', async () => {
    const { services, clock } = await createNativePhone();

    services.sounds.play('metronomeBeat');
    await clock.advance(0);

    expect(system.audioCalls).toEqual(['mixWithOthers', 'seekTo(0)', 'play']);
  });

  it('does not start a sound that was stopped while loading', async () => {
    const { services, clock } = await createNativePhone();

    services.sounds.play('realAlert');
    services.sounds.stop('realAlert');
    await clock.advance(0);

    expect(system.audioCalls).not.toContain('play');
  });
});

it('keeps the screen awake until the last caller releases it', async () => {
  const { services, clock } = await createNativePhone();
  const releaseFirstLock = services.keepScreenAwake();
  const releaseSecondLock = services.keepScreenAwake();

  releaseFirstLock();
  await clock.advance(0);
  expect(system.wakeLockTags.size).toBe(1);

  releaseSecondLock();
  await clock.advance(0);
  expect(system.wakeLockTags.size).toBe(0);
});
