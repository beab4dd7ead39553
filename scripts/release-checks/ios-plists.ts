import assert from 'node:assert/strict';

import type { InfoPlist } from 'expo/config-plugins';

import englishTexts from '../../src/translations/native/en.json';

// Sorted. docs/phones.md gives the reason for each.
const EXPECTED_PURPOSE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const EXPECTED_BACKGROUND_MODES = ['remote-notification'];
const EXPECTED_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
];

export interface IosPlists {
  infoPlist: InfoPlist;
  entitlements: Record<string, unknown>;
}

export function checkIosPlists({ infoPlist, entitlements }: IosPlists): void {
  const purposeTexts = Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
  assert.deepEqual(Object.keys(purposeTexts).sort(), EXPECTED_PURPOSE_KEYS);
  // A plugin that is given no text inserts a generic one.
  assert.deepEqual(purposeTexts, englishTexts.ios);
  assert.deepEqual(infoPlist.UIBackgroundModes, EXPECTED_BACKGROUND_MODES);
  assert.deepEqual(Object.keys(entitlements).sort(), EXPECTED_ENTITLEMENTS);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  console.log('iOS Info.plist and entitlements: as expected');
}
