import { HOUR_MS } from '@nearhand/domain/duration';
import { expect } from '@playwright/test';

import { CALLER, SCENE } from '../personas';
import { breakTextFields } from '../steps';
import type { Tour } from './tour';

export const INTERRUPTIONS_TOUR: Tour = {
  name: 'the mode question and the crash screen',
  routes: ['/', '/groups'],
  async visitStates({ backend, openPhone }) {
    const session = await backend.createUser(CALLER.profile);
    const phone = await openPhone({ position: SCENE, session });
    await phone.getControl('home.mode.test', 'radio').click();
    await phone.page.goto('about:blank');
    await phone.page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.page.goto('/');
    await phone.inspectState('home.modeQuestion.title', {
      mainControlKey: 'home.modeQuestion.backToReal',
    });
    await phone.getControl('home.modeQuestion.backToReal').click();

    await breakTextFields(phone);
    await phone.getControl('common.tabs.groups', 'tab').click();
    await phone.inspectState('home.crash.title', { mainControlKey: 'alert.call.callNumber' });
    expect(phone.errors.splice(0)).toEqual([expect.stringContaining('render_failed')]);
  },
};
