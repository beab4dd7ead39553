import { DAY_MS } from '@nearhand/domain/duration';
import { LANGUAGES } from '@nearhand/domain/languages';
import { SESSION_TTL_MS } from '@nearhand/domain/limits';

import translations from '../../server/accounts/mail-translations.json';
import { sendRequest } from './helpers/api-client';
import { dumpDatabase, findLeaks } from './helpers/database-state';
import { useSharedServer } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import { connectUser, createUser, type TestUser } from './helpers/users';

const server = useSharedServer();

async function signInOnSecondPhone(user: TestUser) {
  const { token } = await server.signIn(user.email);
  return connectUser(server, { ...user, token });
}

describe('sign-in', () => {
  it.each(LANGUAGES)('mails the code in %s', async (language) => {
    const email = `${language}@example.org`;
    await sendRequest(server.url, 'POST', '/auth/code', { body: { email, language } });
    const code = server.getSignInCode(email);
    expect(server.mails.at(-1)).toMatchObject({
      subject: translations[language].subject.replace('{{code}}', code),
      text: expect.stringContaining(`${translations[language].instruction}\n\n${code}\n`),
    });
  });

  it('stores neither the code, the address nor the IP address of a request', async () => {
    const email = 'pending@example.org';
    await sendRequest(server.url, 'POST', '/auth/code', { body: { email } });
    const storedCode = `>${server.getSignInCode(email)}<`;
    expect(
      findLeaks(await dumpDatabase(server.database), [email, storedCode, '127.0.0.1']),
    ).toEqual([]);
  });

  it('does not store the token', async () => {
    const { token, profile } = await server.signIn('token@example.org');
    expect(findLeaks(await dumpDatabase(server.database), [token, profile.id])).toEqual([
      profile.id,
    ]);
  });
});

describe('a session', () => {
  it('expires a year after its last use', async () => {
    const user = await createUser(server);
    server.clock.advance(SESSION_TTL_MS);
    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createUser(server);
    server.clock.advance(SESSION_TTL_MS - DAY_MS);
    await user.request('GET', '/me');
    server.clock.advance(SESSION_TTL_MS - DAY_MS);
    expect((await user.request('GET', '/me')).status).toBe(200);
  });
});

describe('sign-out', () => {
  it("closes that session's streams only", async () => {
    const firstPhone = await createUser(server);
    const secondPhone = await signInOnSecondPhone(firstPhone);
    const firstStream = await openStream(firstPhone);
    const secondStream = await openStream(secondPhone);
    await secondPhone.request('POST', '/auth/sign-out');
    await secondStream.waitForClose();
    await firstStream.flushEvents();
    expect(firstStream.isClosed).toBe(false);
  });

  it('clears the push endpoint that the session registered', async () => {
    const firstPhone = await createUser(server);
    const secondPhone = await signInOnSecondPhone(firstPhone);
    await secondPhone.request('PATCH', '/me', { pushEndpoint: 'signed-out-phone' });
    await secondPhone.request('POST', '/auth/sign-out');
    expect((await firstPhone.request('GET', '/me')).body.pushEndpoint).toBeNull();
  });

  it("keeps another session's push endpoint", async () => {
    const firstPhone = await createUser(server);
    const secondPhone = await signInOnSecondPhone(firstPhone);
    await secondPhone.request('PATCH', '/me', { pushEndpoint: 'remaining-phone' });
    await firstPhone.request('POST', '/auth/sign-out');
    expect((await secondPhone.request('GET', '/me')).body.pushEndpoint).toBe('remaining-phone');
  });
});

it('moves a push endpoint to the account that registered it last', async () => {
  const formerOwner = await createUser(server);
  const newOwner = await createUser(server);
  const { pushEndpoint } = formerOwner;
  await newOwner.request('PATCH', '/me', { pushEndpoint });
  expect((await newOwner.request('GET', '/me')).body.pushEndpoint).toBe(pushEndpoint);
  expect((await formerOwner.request('GET', '/me')).body.pushEndpoint).toBeNull();
});
