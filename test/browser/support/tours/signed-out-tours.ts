import { SCENE } from '../personas';
import type { Tour } from './tour';

const EMAIL = 'a.rather.long.address.for.one.line@example.org';

export const SIGN_IN_TOUR: Tour = {
  name: 'onboarding and sign-in',
  routes: ['/onboarding', '/sign-in'],
  async visitStates({ backend, openPhone }) {
    const phone = await openPhone({ position: SCENE, permissions: undefined });
    await phone.inspectState('onboarding.purpose.title', {
      mainControlKey: 'alert.call.callNumber',
    });
    await phone.inspectSheet('signIn.language');
    await phone.getControl('instructions.slides.next').click();
    await phone.getControl('instructions.slides.next').click();
    await phone.inspectState('onboarding.permissions.title');

    await phone.getControl('onboarding.finish').click();
    await phone.getControl('signIn.email.submit').click();
    await phone.inspectState('errors.email_required', { mainControlKey: 'alert.call.callNumber' });
    await phone.page.getByRole('textbox').fill(EMAIL);
    await phone.getControl('signIn.email.submit').click();
    await phone.inspectState('signIn.code.title');
    await phone.page.getByRole('textbox').first().fill(backend.getSignInCode(EMAIL));
    await phone.inspectState('signIn.name.title');
  },
};

export const GUIDES_TOUR: Tour = {
  name: 'the guides',
  routes: [
    '/instructions',
    '/instructions/[topic]',
    '/first-aid',
    '/first-aid/[topic]',
    '/metronome',
  ],
  async visitStates({ openPhone }) {
    const phone = await openPhone({ position: SCENE });
    await phone.getControl('home.links.instructions').click();
    await phone.inspectState('instructions.appHeading');
    await phone.getControl('instructions.topics.get-help.title').click();
    await phone.inspectState('instructions.steps.hold.title');

    await phone.getControl('common.back').click();
    await phone.getControl('firstAid.title').click();
    await phone.inspectState('firstAid.cprHeading');
    await phone.getControl('firstAid.topics.adult-cpr.title').click();
    await phone.getControl('instructions.slides.next').click();
    await phone.inspectState('firstAid.steps.call.title');
    await phone.getControl('metronome.title').click();
    await phone.inspectState('metronome.phase.stopped', { mainControlKey: 'metronome.start' });
  },
};
