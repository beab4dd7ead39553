import { hashText } from '../../server/lib/hash';
import { buildUpload } from './helpers/api-client';
import { dumpDatabase, findLeaks } from './helpers/database-state';
import { useSharedServer } from './helpers/lifecycle';
import { runScript } from './helpers/processes';
import { createResponder, createUser, TEST_NUMBER } from './helpers/users';

const server = useSharedServer();

const runModerate = (...args: string[]) =>
  runScript(['server/commands/moderate.ts', ...args], { DATABASE_URL: server.database.url });

/** An incident that one acceptor reports twice after its end, and its sender then deletes. */
async function arrangeFalseAlarm(isTest: boolean) {
  const sender = await createUser(server);
  const acceptor = await createResponder(server);
  await sender.request('PATCH', '/me', { testNumber: TEST_NUMBER });
  await acceptor.joinGroup(sender);
  const incidentId = await sender.raiseAlert({ isTest });
  await acceptor.sendResponse(incidentId, 'accept');
  await sender.cancelAlert(incidentId);
  await acceptor.request('POST', `/incidents/${incidentId}/false-alarm`);
  await acceptor.request('POST', `/incidents/${incidentId}/false-alarm`);
  await sender.request('DELETE', `/history/${incidentId}`);
  return { sender, incidentId };
}

async function createSuspendedUser() {
  const user = await createUser(server);
  await server.database.query('insert into suspensions values ($1)', [hashText(user.email)]);
  return user;
}

describe('the moderate command', () => {
  it('lists the reports about real alerts, even deleted ones, and none about tests', async () => {
    const realAlarm = await arrangeFalseAlarm(false);
    const testAlarm = await arrangeFalseAlarm(true);
    const { stdout } = await runModerate('list');
    expect(stdout).toContain(`${realAlarm.incidentId}  reports: 1  ${realAlarm.sender.email}\n`);
    expect(stdout).not.toContain(testAlarm.incidentId);
  });

  it('suspends an address typed in any case', async () => {
    const user = await createUser(server);
    await runModerate('suspend', ` ${user.email.toUpperCase()} `);
    expect((await user.request('GET', '/me')).body.isSuspended).toBe(true);
  });

  it('restores an account', async () => {
    const user = await createSuspendedUser();
    await runModerate('restore', user.email);
    expect((await user.request('POST', '/incidents', buildUpload())).status).toBe(201);
  });

  it('prints its usage for an unknown action', async () => {
    expect(await runModerate('ban')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage:/),
    });
  });
});

describe('a suspension', () => {
  it('refuses a real alert with its own error code', async () => {
    const user = await createSuspendedUser();
    const response = await user.request('POST', '/incidents', buildUpload());
    expect(response).toMatchObject({ status: 403, body: { code: 'account_suspended' } });
  });

  it('allows a test alarm', async () => {
    const user = await createSuspendedUser();
    await user.request('PATCH', '/me', { testNumber: TEST_NUMBER });
    expect((await user.request('POST', '/incidents', buildUpload({ isTest: true }))).status).toBe(
      201,
    );
  });

  it("outlasts the account's deletion as a hash of the address", async () => {
    const { id, email, request } = await createSuspendedUser();
    await request('DELETE', '/me');
    const dump = await dumpDatabase(server.database);
    expect(findLeaks(dump, [id, email, hashText(email)])).toEqual([hashText(email)]);
    expect((await server.signIn(email)).profile.isSuspended).toBe(true);
  });
});
