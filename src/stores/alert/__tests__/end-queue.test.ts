import { createEnvironment } from '@test/fakes/environment';

it('delivers a pending end after the next sign-in', async () => {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const { alert, api, session } = (await createSignedInPhone()).runtime;
  const { email } = session.getProfile();
  alert.raiseAlert({ isTest: false });
  await clock.advance(0);
  await session.signOut();
  await alert.endAlert('cancel');
  await api.account.requestCode({ email });

  await session.signIn({ email, code: server.mails.at(-1).code });
  await clock.advance(0);

  expect(await api.history.listEntries()).toMatchObject({ entries: [{ status: 'cancelled' }] });
});
