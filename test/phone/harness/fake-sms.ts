import { Platform } from 'react-native';

import { system } from './system';

/** A second call rejects on iOS, and leaves the first one pending on Android. */
async function sendSMSAsync(to: string, body: string) {
  await system.appProcess.simulateCall('composer');
  system.device.composedMessages.push({ to, body });
  if (Platform.OS === 'ios' && system.closeComposer !== null) {
    throw new Error('Different SMS sending in progress.');
  }
  await new Promise<void>((resolve) => (system.closeComposer = resolve));
  system.closeComposer = null;
  return { result: Platform.OS === 'android' ? 'unknown' : system.device.composerResult };
}

export const fakeSms = { sendSMSAsync };
