import type { History } from '@nearhand/domain/contract/history';

import { buildVolunteer, CALLER, SCENE, TEST_NUMBER } from '../personas';
import { LONG_NAME } from './long-texts';
import type { Tour, TourPhone } from './tour';

/** In Switzerland, within 2 km of countries with another ambulance number. */
const BORDER_POSITION = { lat: 47.582, lon: 7.592 };

const CALL_CONTROL = { mainControlKey: 'alert.call.callAgain' };

async function raiseAlertByConfirmation(phone: TourPhone, buttonKey: string): Promise<void> {
  await phone.getControl(buttonKey).press('Enter');
  await phone.getControl('alert.call.callNumber').click();
}

export const ALERT_TOUR: Tour = {
  name: 'a real alert',
  routes: ['/', '/alert'],
  async visitStates({ backend, openPhone }) {
    const caller = await backend.createUser(CALLER.profile);
    const { position, profile } = buildVolunteer(500, LONG_NAME);
    const volunteer = await backend.createUser(profile);
    const phone = await openPhone({ position: SCENE, session: caller });
    await phone.inspectState('home.button.hold', { mainControlKey: 'home.button.emergency' });
    await phone.inspectSheet('home.button.emergency');

    await raiseAlertByConfirmation(phone, 'home.button.emergency');
    await phone.inspectState('alert.volunteers.noneAccepted', CALL_CONTROL);
    const { entries } = await caller.request<History>('GET', '/history');
    await volunteer.request('POST', `/incidents/${entries[0]?.id}/respond`, {
      action: 'accept',
      ...position,
    });
    await phone.inspectState('alert.volunteers.unlockDoor', CALL_CONTROL);
    await phone.inspectSheet('alert.note.add');
    await phone.inspectSheet('alert.message.statuses.sent');
    await phone.inspectSheet('alert.end.cancel.button');

    await phone.getControl('common.back').click();
    await phone.inspectState('alert.returnToAlert', { mainControlKey: 'home.button.emergency' });
  },
};

export const TEST_ALARM_TOUR: Tour = {
  name: 'a test alarm',
  routes: ['/', '/alert'],
  async visitStates({ backend, openPhone }) {
    const session = await backend.createUser({ ...CALLER.profile, testNumber: TEST_NUMBER });
    const phone = await openPhone({ position: SCENE, session });
    await phone.getControl('home.mode.test', 'radio').click();
    await raiseAlertByConfirmation(phone, 'home.button.testAlarm');
    await phone.inspectState('alert.volunteers.noneAskedTest', CALL_CONTROL);

    await phone.getControl('common.back').click();
    await phone.inspectState('alert.returnToTest', { mainControlKey: 'home.button.testAlarm' });
  },
};

export const FAILED_ALERT_TOUR: Tour = {
  name: 'an alert without permission or connection',
  routes: ['/', '/alert'],
  async visitStates({ backend, openPhone }) {
    const session = await backend.createUser(buildVolunteer(0).profile);
    const deniedPhone = await openPhone({ position: SCENE, session, permissions: [] });
    await deniedPhone.inspectState('permissions.location.title', {
      mainControlKey: 'home.button.emergency',
    });
    await deniedPhone.inspectSheet('responder.problems.location.title');
    await raiseAlertByConfirmation(deniedPhone, 'home.button.emergency');
    await deniedPhone.inspectState('alert.position.unavailable', CALL_CONTROL);
    await deniedPhone.inspectSheet('alert.call.helpWithNumbers');

    const borderPhone = await openPhone({ position: BORDER_POSITION, session });
    await borderPhone.page.route('**/incidents', (route) => route.abort());
    await borderPhone.getButton(/144/).waitFor();
    await raiseAlertByConfirmation(borderPhone, 'home.button.emergency');
    await borderPhone.inspectState('alert.volunteers.queued.title', {
      mainControlKey: 'alert.call.callCountry',
    });
  },
};
