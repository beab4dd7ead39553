import { expect } from '@playwright/test';

import { createIncident, joinGroup } from '../api-steps';
import { buildVolunteer, SCENE, TEST_NUMBER } from '../personas';
import { LONG_NAME, LONG_NOTE } from './long-texts';
import type { Tour } from './tour';

export const VOLUNTEER_TOUR: Tour = {
  name: 'a request and a test request',
  routes: ['/', '/request/[id]', '/navigate/[id]'],
  async visitStates({ backend, openPhone }) {
    const caller = await backend.createUser({ firstName: LONG_NAME, testNumber: TEST_NUMBER });
    const { position, profile } = buildVolunteer(800);
    const volunteer = await backend.createUser(profile);
    await joinGroup(volunteer, caller);
    const phone = await openPhone({ position, session: volunteer });
    await phone.inspectSheet('responder.status.ready');

    const incidentId = await createIncident(caller, SCENE);
    await caller.request('PATCH', `/incidents/${incidentId}`, { note: LONG_NOTE });
    await phone.inspectState('request.realSummary', { mainControlKey: 'request.accept' });
    await phone.getControl('request.accept').click();
    await phone.inspectState('navigate.note', { mainControlKey: 'navigate.arrive' });
    await phone.getButton(/Example Pharmacy/).click();
    await phone.inspectState('navigate.aeds.caveat');
    await phone.getControl('common.close').click();
    await phone.getControl('navigate.arrive').click();
    await phone.inspectState('navigate.arrived');
    await expect(phone.page.getByRole('heading', { level: 1 })).toBeInViewport();
    await caller.request('POST', `/incidents/${incidentId}/close`);
    await phone.inspectState('navigate.standDown.title');
    await phone.getControl('request.done').click();

    await phone.page.route('**/respond', (route) => route.abort());
    await createIncident(caller, SCENE, { isTest: true });
    await phone.inspectState('request.testSummary', { mainControlKey: 'request.accept' });
    await phone.getControl('request.accept').click();
    await phone.inspectState('navigate.notices.accept.title');
  },
};
