import { Platform } from 'react-native';

import { system } from './system';

const isAndroid = Platform.OS === 'android';

async function receiveNotification(request) {
  const notification = { request, date: system.appProcess.clock.now() };
  if (system.appProcess.isForeground) {
    void system.receivedNotifications.emit(notification);
    const behavior = await system.notificationHandler?.handleNotification(notification);
    if (!behavior?.shouldShowBanner || !behavior.shouldPlaySound) return;
  }
  system.presentedNotifications.push(notification);
  system.visibleNotificationIds.add(request.identifier);
}

function toNativeTrigger(trigger) {
  if (!isAndroid) return null;
  const channelId = system.channels.has(trigger?.channelId) ? trigger.channelId : 'fallback';
  return { type: 'channel', channelId };
}

export const fakeNotifications = {
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { NONE: 'none', HIGH: 'high', MAX: 'max' },
  AndroidNotificationPriority: { HIGH: 'high', MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 'public' },
  BackgroundNotificationTaskResult: { NewData: 'newData', Failed: 'failed' },

  async getPermissionsAsync() {
    const { permission } = system.device.notificationAccess;
    // Android 13 reports `denied` before it has ever prompted.
    const status = isAndroid && permission === 'undetermined' ? 'denied' : permission;
    return { status, granted: status === 'granted', canAskAgain: permission !== 'denied' };
  },
  async requestPermissionsAsync() {
    system.device.notificationAccess.permission = system.device.promptAnswer;
  },
  async setNotificationChannelAsync(id, options) {
    // Only the name of an existing channel changes, and only the user grants `bypassDnd`.
    const channel = system.channels.get(id) ?? { ...options, bypassDnd: false };
    system.channels.set(id, { ...channel, name: options.name });
  },
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (system.device.notificationAccess.permission !== 'granted') return;
    await receiveNotification({ identifier, content, trigger: toNativeTrigger(trigger) });
  },
  dismissNotificationAsync: async (id) => void system.visibleNotificationIds.delete(id),
  setNotificationHandler: (handler) => void (system.notificationHandler = handler),
  addNotificationReceivedListener: (listener) => ({
    remove: system.receivedNotifications.subscribe(listener),
  }),
  addNotificationResponseReceivedListener: (listener) => ({
    remove: system.notificationResponses.subscribe(listener),
  }),
  getLastNotificationResponse: () => system.lastNotificationResponse,
  clearLastNotificationResponse: () => void (system.lastNotificationResponse = null),
  registerTaskAsync: async (name) => void system.registeredTaskNames.add(name),
};

export const fakeTaskManager = {
  defineTask: (name, task) => void system.definedTasks.set(name, task),
};

/** Delivers a data-only push. Resolves when the task ends, after which the app may be suspended. */
export async function deliverPush(payload: object) {
  const data = isAndroid
    ? Object.fromEntries(Object.entries(payload).map(([key, value]) => [key, String(value)]))
    : payload;

  if (system.appProcess.isForeground) {
    const message = isAndroid ? { remoteMessage: { data } } : { payload: data };
    await receiveNotification({
      identifier: 'push',
      content: {},
      trigger: { type: 'push', ...message },
    });
  }
  for (const name of system.registeredTaskNames) {
    const task = system.definedTasks.get(name);
    if (task === undefined) system.registeredTaskNames.delete(name);
    else
      await task({
        data: { notification: null, data: { dataString: null, ...data } },
        error: null,
      });
  }
}

export function tapNotification(notification) {
  system.lastNotificationResponse = { actionIdentifier: 'default', notification };
  void system.notificationResponses.emit(system.lastNotificationResponse);
}
