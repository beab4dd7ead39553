import { createIncident, joinGroup } from '../api-steps';
import { SCENE, TEST_NUMBER } from '../personas';
import { LONG_NAME } from './long-texts';
import type { Tour } from './tour';

export const LISTS_TOUR: Tour = {
  name: 'groups and history',
  routes: ['/groups', '/history', '/drill/[id]'],
  async visitStates({ backend, openPhone }) {
    const owner = await backend.createUser({ firstName: 'Owner', testNumber: TEST_NUMBER });
    const member = await backend.createUser({ firstName: LONG_NAME });
    await joinGroup(member, owner);
    await joinGroup(owner, member);
    const phone = await openPhone({ position: SCENE, session: owner });
    await phone.getControl('common.tabs.history', 'tab').click();
    await phone.inspectState('history.empty.title');

    await phone.page.route('**/groups', (route) => route.abort());
    await phone.getControl('common.tabs.groups', 'tab').click();
    await phone.inspectState('groups.loadFailed');
    await phone.page.unroute('**/groups');
    await phone.getControl('common.tryAgain').click();
    await phone.inspectState('groups.members.description');
    await phone.inspectSheet('groups.members.end.actionLabel');

    for (const isTest of [false, true]) {
      const incidentId = await createIncident(owner, SCENE, { isTest });
      await owner.request('POST', `/incidents/${incidentId}/close`);
    }
    await phone.getControl('common.tabs.history', 'tab').click();
    await phone.inspectState('history.drill.title');
    await phone.getControl('history.drill.title').click();
    await phone.inspectState('history.drill.asked');
  },
};

export const SETTINGS_TOUR: Tour = {
  name: 'settings',
  routes: ['/settings', '/country', '/test-number', '/about', '/donate'],
  async visitStates({ backend, openPhone }) {
    const session = await backend.createUser({ firstName: LONG_NAME });
    const phone = await openPhone({ position: SCENE, session });
    await phone.getControl('common.tabs.settings', 'tab').click();
    await phone.inspectState('settings.testNumber.missing');
    await phone.inspectSheet('settings.homeNote.title');
    await phone.getControl('responder.quietHours.title').click();
    await phone.getControl('responder.quietHours.switch', 'switch').click();
    await phone.inspectState('responder.quietHours.explanation');
    await phone.getControl('common.close').click();

    await phone.getControl('settings.country.title').click();
    await phone.inspectState('settings.country.explanation');
    await phone.getControl('common.back').click();
    await phone.getControl('settings.testNumber.title').click();
    await phone.inspectState('settings.testNumber.explanation');
    await phone.getControl('common.back').click();
    await phone.getControl('about.title').click();
    await phone.inspectState('about.summary');
    await phone.getControl('common.back').click();
    await phone.getControl('donate.title').click();
    await phone.inspectState('donate.explanation');
    await phone.inspectSheet('donate.give');
  },
};
