import { randomUUID } from 'node:crypto';

import { pushPayloadSchema } from '@nearhand/domain/contract/alerts';
import { Platform } from 'react-native';

import { deliverPush, tapNotification } from './harness/fake-notifications';
import { createNativePhone } from './harness/native-phone';
import { system } from './harness/system';

const incidentId = randomUUID();
const REQUEST = {
  id: incidentId,
  channel: 'realAlert',
  title: 'Title',
  body: 'Body',
  target: { screen: 'request', incidentId },
} as const;
const PUSH = {
  kind: 'alert',
  incidentId,
  lat: 52.52,
  lon: 13.405,
  isTest: false,
  createdAt: '2027-03-10T12:00:00.000Z',
  raisedAt: '2027-03-10T12:00:00.000Z',
};

describe('showing', () => {
  it.each([
    ['realAlert', 'real_alert.wav', 'timeSensitive', 'real-alert'],
    ['testAlert', 'test_alert.wav', 'active', 'test-alert'],
  ] as const)(
    'presents %s in the foreground with %s as %s',
    async (channel, sound, interruptionLevel, channelId) => {
      const { services } = await createNativePhone();

      await services.notifier.show({ ...REQUEST, channel });

      const trigger = Platform.select({ ios: null, android: { channelId } });
      expect(system.presentedNotifications).toMatchObject([
        { request: { content: { sound, interruptionLevel }, trigger } },
      ]);
    },
  );

  it('dismisses only the notification with the given id', async () => {
    const { services } = await createNativePhone();
    await services.notifier.show(REQUEST);
    await services.notifier.show({ ...REQUEST, id: 'other' });

    await services.notifier.dismiss(REQUEST.id);

    expect([...system.visibleNotificationIds]).toEqual(['other']);
  });
});

describe('permission', () => {
  it.each(['granted', 'undetermined', 'denied'] as const)('reports %s', async (permission) => {
    const { services, device } = await createNativePhone();
    device.notificationAccess.permission = permission;

    expect(await services.notifier.getAccess()).toMatchObject({ permission });
  });

  it('does not claim to bypass Do Not Disturb without the user’s grant', async () => {
    const { services } = await createNativePhone();

    const { bypassesDoNotDisturb } = await services.notifier.getAccess();

    expect(bypassesDoNotDisturb).toBe(Platform.select({ ios: null, android: false }));
  });
});

if (Platform.OS === 'android') {
  describe('channels', () => {
    it('creates separate real and test channels at start-up', async () => {
      await createNativePhone();

      expect(Object.fromEntries(system.channels)).toMatchObject({
        'real-alert': {
          importance: 'max',
          sound: 'real_alert.wav',
          audioAttributes: { usage: 'alarm' },
        },
        'test-alert': { importance: 'high', sound: 'test_alert.wav' },
        status: { importance: 'high' },
      });
    });

    it('names the channels in the selected language', async () => {
      const { runtime, clock } = await createNativePhone();

      runtime.preferences.updatePreferences({ language: 'de' });
      await clock.advance(0);

      expect(system.channels.get('real-alert').name).toMatch(/^Notfälle/);
    });

    it('reads the Do Not Disturb grant back from the channel', async () => {
      const { services } = await createNativePhone();
      system.channels.get('real-alert').bypassDnd = true;

      expect(await services.notifier.getAccess()).toMatchObject({ bypassesDoNotDisturb: true });
    });

    it('reports denied when only the real channel is switched off', async () => {
      const { services } = await createNativePhone();
      system.channels.get('real-alert').importance = 'none';

      expect(await services.notifier.getAccess()).toMatchObject({ permission: 'denied' });
    });
  });
}

describe('pushes', () => {
  async function recordPushes({ isHeadless }) {
    const phone = await createNativePhone();
    await phone.launch({ isHeadless });
    const payloads = [];
    phone.services.notifier.onPush(
      async (payload) => void payloads.push(pushPayloadSchema.safeParse(payload).data),
    );
    return { ...phone, payloads };
  }

  it('delivers a parsable payload from the task of a headless start', async () => {
    const { payloads } = await recordPushes({ isHeadless: true });

    await deliverPush(PUSH);

    expect(payloads).toEqual([PUSH]);
  });

  it('delivers from both the listener and the task in the foreground', async () => {
    const { payloads } = await recordPushes({ isHeadless: false });

    await deliverPush(PUSH);

    expect(payloads).toEqual([PUSH, PUSH]);
  });

  it('never presents the remote push itself', async () => {
    await createNativePhone();

    await deliverPush(PUSH);

    expect(system.presentedNotifications).toEqual([]);
  });

  it('does not report a local notification as a push', async () => {
    const { payloads, services } = await recordPushes({ isHeadless: false });

    await services.notifier.show(REQUEST);

    expect(payloads).toEqual([]);
  });

  it('keeps the task alive until the handler settles', async () => {
    const { services, clock } = await createNativePhone();
    services.notifier.onPush(() => new Promise((resolve) => clock.setTimer(1000, resolve)));
    const startTime = clock.now();

    const taskDurationMs = deliverPush(PUSH).then(() => clock.now() - startTime);
    await clock.advance(5000);

    expect(await taskDurationMs).toBe(1000);
  });
});

describe('taps', () => {
  async function launchByTap() {
    const phone = await createNativePhone();
    await phone.services.notifier.show(REQUEST);
    tapNotification(system.presentedNotifications[0]);
    await phone.launch();
    const listener = jest.fn();
    phone.services.notifier.onTap(listener);
    return { phone, listener };
  }

  it('reports the tap that started the app to the first listener', async () => {
    const { listener } = await launchByTap();

    expect(listener.mock.calls).toEqual([[REQUEST.target]]);
  });

  it('reports a tap once when it is delivered twice', async () => {
    const { listener } = await launchByTap();

    tapNotification(system.presentedNotifications[0]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report the tap again on the next start', async () => {
    const { phone, listener } = await launchByTap();

    await phone.launch();
    phone.services.notifier.onTap(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later notification with the same id', async () => {
    const { phone, listener } = await launchByTap();
    const target = { screen: 'navigate', incidentId } as const;
    await phone.clock.advance(1000);
    await phone.services.notifier.show({ ...REQUEST, channel: 'status', target });

    tapNotification(system.presentedNotifications[1]);

    expect(listener).toHaveBeenLastCalledWith(target);
  });

  it('ignores a notification whose data is not a target', async () => {
    const { listener } = await launchByTap();

    tapNotification({
      date: 0,
      request: { identifier: 'other', content: { data: { screen: '/x' } } },
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
