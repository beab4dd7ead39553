import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MINUTE_MS } from '@nearhand/domain/duration';
import { expect } from '@playwright/test';

import { createIncident, joinGroup } from './support/api-steps';
import { test } from './support/fixtures';
import { buildVolunteer, CALLER, SCENE, SCENE_TEXT, TEST_NUMBER } from './support/personas';
import { containsPosition } from './support/recordings';
import {
  acceptRequest,
  cancelAlert,
  holdUntilVisible,
  openTab,
  raiseAlert,
  signInWithMailedCode,
  switchToTestMode,
  switchVolunteeringOn,
} from './support/steps';

const TEST_CALLER = { ...CALLER, profile: { ...CALLER.profile, testNumber: TEST_NUMBER } };

test('check 1: no background location', async ({ backend, createPhone }) => {
  const phone = await createPhone({ position: SCENE, hasFakeClock: true });
  await signInWithMailedCode(phone, backend, 'Volunteer');
  await switchVolunteeringOn(phone);

  for (let minute = 0; minute < 10; minute += 1) {
    await phone.refreshFix();
    backend.advanceClock(MINUTE_MS);
    await phone.page.clock.runFor(MINUTE_MS);
  }

  // The app had the position all along: it derived the country from it.
  expect(await backend.database.query('select responder_country from user_profiles')).toEqual([
    { responder_country: 'DE' },
  ]);
  expect(phone.requests.filter((request) => containsPosition(request, SCENE))).toEqual([]);
});

test('check 2: automatic test group', async ({ backend, createPhone }) => {
  const phone = await createPhone({ position: SCENE });
  await signInWithMailedCode(phone, backend, 'Newcomer');

  await openTab(phone, 'Test groups');

  const joinCode = await phone.getText(/^[A-Z\d]{6}$/).textContent();
  await expect(phone.getText('No members yet')).toBeVisible();
  expect(await backend.database.query('select join_code from test_groups')).toEqual([
    { join_code: joinCode },
  ]);
  expect(await backend.database.query('select * from test_memberships')).toEqual([]);
});

test('check 3: test alarm blocked without a number', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(CALLER);
  await switchToTestMode(caller);

  const prompt = caller.page.getByRole('alertdialog', { name: 'Set a test number in Settings' });
  await holdUntilVisible(caller.getButton(/^Test alarm\./), prompt);

  await prompt.getByRole('button', { name: 'Set a test number' }).click();
  await expect(caller.page.getByRole('textbox', { name: 'Phone number' })).toBeEmpty();
  expect(caller.dialedNumbers).toEqual([]);
  expect(caller.composedMessages).toEqual([]);
  expect(backend.texts).toEqual([]);
  expect(await backend.database.query('select * from incidents')).toEqual([]);
});

test('check 4: test alarm reaches distant members', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(TEST_CALLER);
  const member = await openSignedInPhone({
    ...buildVolunteer(500_000),
    profile: { firstName: 'Member' },
  });
  await openTab(caller, 'Test groups');
  const joinCode = await caller.getText(/^[A-Z\d]{6}$/).innerText();
  await openTab(member, 'Test groups');
  await member.page.getByRole('textbox', { name: 'Group code' }).fill(joinCode);
  await member.getButton('Join').click();
  await expect(member.getText('Caller’s group')).toBeVisible();
  await openTab(caller, 'Home');
  await switchToTestMode(caller);

  await raiseAlert(caller);

  await expect(member.getHeading('Test alarm')).toBeVisible();
  await expect(member.getText('500 km')).toBeVisible();
  await expect.poll(() => caller.dialedNumbers).toEqual([TEST_NUMBER]);
  await expect
    .poll(() => backend.texts)
    .toEqual([{ to: TEST_NUMBER, body: expect.stringMatching(`^TEST.*${SCENE_TEXT}`) }]);
});

test('check 5: correct country number', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(CALLER);

  await raiseAlert(caller);

  await expect(caller.getText('Text sent to 112')).toBeVisible();
  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  expect(backend.texts).toEqual([{ to: '112', body: expect.stringContaining(SCENE_TEXT) }]);
  expect(
    await backend.database.query('select country, dialed_number, sms_status from incidents'),
  ).toEqual([{ country: 'DE', dialed_number: '112', sms_status: 'sent' }]);
});

test('check 6: out-of-radius responder stays silent', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(CALLER);
  const volunteer = await openSignedInPhone(buildVolunteer(8000));
  const startUpRequestCount = volunteer.requests.length;

  await raiseAlert(caller);

  await expect.poll(() => volunteer.receivedPushes).toMatchObject([{ kind: 'alert', ...SCENE }]);
  // Once a later, nearby alert is on screen, the phone has also finished with the distant one.
  await createIncident(
    await backend.createUser({ firstName: 'Neighbour' }),
    buildVolunteer(6000).position,
  );
  await expect(volunteer.getText(/^2 km$/)).toBeVisible();
  await expect(volunteer.getText('Also waiting')).toBeHidden();
  expect(volunteer.requests.slice(startUpRequestCount)).toEqual([]);
  expect(await backend.database.query('select * from response_requests')).toEqual([]);
});

test('check 7: accept sends position and opens the route', async ({
  backend,
  openSignedInPhone,
}) => {
  const persona = buildVolunteer(1000);
  const caller = await openSignedInPhone(CALLER);
  const volunteer = await openSignedInPhone(persona);
  await raiseAlert(caller);

  await acceptRequest(volunteer);

  await expect(
    volunteer.page.getByRole('img', { name: 'Map: the scene is 1 km to the north-east' }),
  ).toBeVisible();
  await expect(caller.getText('1 accepted')).toBeVisible();
  await expect(caller.getText('1 km away')).toBeVisible();
  expect(
    volunteer.requests.filter((request) => containsPosition(request, persona.position)),
  ).toHaveLength(1);
  expect(
    await backend.database.query(
      'select responder_lat as lat, responder_lon as lon from response_requests',
    ),
  ).toEqual([persona.position]);
});

test('check 8: cancel reaches responders', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(CALLER);
  const volunteer = await openSignedInPhone(buildVolunteer(1000));
  await raiseAlert(caller);
  await acceptRequest(volunteer);

  await cancelAlert(caller);

  await expect(volunteer.getHeading('You can stand down')).toBeVisible();
  await expect(volunteer.getText('The caller has cancelled')).toBeVisible();
  await expect
    .poll(() => volunteer.receivedPushes)
    .toContainEqual(expect.objectContaining({ kind: 'ended', status: 'cancelled' }));
  expect(await backend.database.query('select status from incidents')).toEqual([
    { status: 'cancelled' },
  ]);
});

test('check 9: retention purge', async ({ backend, openSignedInPhone }) => {
  const { database } = backend;
  const { profile, position } = buildVolunteer(1000);
  const caller = await openSignedInPhone(CALLER);
  const volunteer = await backend.createUser(profile);
  const incidentId = await createIncident(caller.user, SCENE);
  await volunteer.request('POST', `/incidents/${incidentId}/respond`, {
    action: 'accept',
    ...position,
  });
  await caller.user.request('POST', `/incidents/${incidentId}/close`);
  await database.query(`update incidents set purge_at = now() - interval '1 minute'`);
  expect(await database.query('select * from response_requests')).toHaveLength(1);

  await promisify(execFile)('npm', ['run', 'purge', '--no-update-notifier'], {
    env: { ...process.env, DATABASE_URL: database.url },
  });

  expect(await database.query('select * from incidents')).toEqual([]);
  expect(await database.query('select * from response_requests')).toEqual([]);
  await openTab(caller, 'History');
  await expect(caller.getHeading('Nothing here yet')).toBeVisible();
});

test('check 10: offline alert', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone({ ...CALLER, hasFakeClock: true });
  // Data is off. The dialer and the composer need only voice and SMS.
  await caller.page.context().setOffline(true);

  await raiseAlert(caller);

  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  await expect
    .poll(() => caller.composedMessages)
    .toEqual([{ to: '112', body: expect.stringContaining(SCENE_TEXT) }]);
  await expect(caller.getText('Volunteers not reached yet')).toBeVisible();
  expect(await backend.database.query('select * from incidents')).toEqual([]);

  backend.advanceClock(8 * MINUTE_MS);
  await caller.page.clock.fastForward(8 * MINUTE_MS);
  await caller.page.context().setOffline(false);

  await expect(caller.getText('No volunteer could be asked')).toBeVisible();
  expect(await backend.database.query('select lat, lon from incidents')).toEqual([SCENE]);
  expect(caller.dialedNumbers).toEqual(['112']);
});

test('check 11: leaving a group', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(TEST_CALLER);
  const formerMember = await openSignedInPhone(buildVolunteer(1000, 'Former'));
  const member = await openSignedInPhone(buildVolunteer(1000, 'Member'));
  await joinGroup(formerMember.user, caller.user);
  await joinGroup(member.user, caller.user);

  await openTab(formerMember, 'Test groups');
  await formerMember.getButton('Leave the group of Caller').click();
  await formerMember.getButton('Leave group').click();
  await expect(formerMember.getText('You have not joined a group yet')).toBeVisible();
  await switchToTestMode(caller);
  await raiseAlert(caller);

  await expect(member.getHeading('Test alarm')).toBeVisible();
  await expect.poll(() => member.receivedPushes).toMatchObject([{ kind: 'alert' }]);
  await expect(caller.getText('Sent to 1 member of your test group')).toBeVisible();
  await expect(formerMember.getHeading('Test alarm')).toBeHidden();
  expect(formerMember.receivedPushes).toEqual([]);
  expect(await backend.database.query('select user_id from test_memberships')).toEqual([
    { user_id: member.user.profile.id },
  ]);
});
