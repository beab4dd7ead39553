import { expect } from '@playwright/test';

import { createIncident } from './support/api-steps';
import { test } from './support/fixtures';
import { buildVolunteer, CALLER, SCENE, SCENE_TEXT } from './support/personas';
import {
  acceptRequest,
  cancelAlert,
  raiseAlert,
  signInWithMailedCode,
  waitForHome,
} from './support/steps';

test('a caller signs in, calls, gets a nearby volunteer and cancels', async ({
  backend,
  createPhone,
  openSignedInPhone,
}) => {
  const nearVolunteer = await openSignedInPhone(buildVolunteer(1000, 'Near'));
  const farVolunteer = await openSignedInPhone(buildVolunteer(8000, 'Far'));
  const farStartUpRequestCount = farVolunteer.requests.length;
  const caller = await createPhone({ position: SCENE });
  await signInWithMailedCode(caller, backend, 'Caller');

  await raiseAlert(caller);
  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  await expect(caller.getText(SCENE_TEXT)).toBeVisible();
  await expect(caller.getText('Text sent to 112')).toBeVisible();
  await expect(nearVolunteer.getHeading('Emergency near you')).toBeVisible();

  await acceptRequest(nearVolunteer);
  await expect(
    nearVolunteer.page.getByRole('img', { name: 'Map: the scene is 1 km' }),
  ).toBeVisible();
  await expect(caller.getText('1 accepted')).toBeVisible();
  await expect(caller.getText(/^Near$/)).toBeVisible();
  await expect(caller.getText('1 km away')).toBeVisible();
  await waitForHome(farVolunteer);

  await cancelAlert(caller);
  await expect(nearVolunteer.getHeading('You can stand down')).toBeVisible();
  expect(farVolunteer.requests.slice(farStartUpRequestCount)).toEqual([]);
});

test('an open app gets the request although its push is dropped', async ({
  backend,
  openSignedInPhone,
}) => {
  const volunteer = await openSignedInPhone(buildVolunteer(1000));
  backend.pushSender.mode = 'drop';

  await createIncident(await backend.createUser(CALLER.profile), SCENE);

  await expect(volunteer.getHeading('Emergency near you')).toBeVisible();
  expect(volunteer.receivedPushes).toEqual([]);
});

test('a restarted app reopens its alert without dialling again', async ({
  backend,
  openSignedInPhone,
}) => {
  const caller = await openSignedInPhone(CALLER);
  await raiseAlert(caller);
  await expect(caller.getText('Text sent to 112')).toBeVisible();

  await caller.page.goto('/');

  await expect(caller.getHeading('Alert in progress')).toBeVisible();
  await cancelAlert(caller);
  await expect
    .poll(() => backend.database.query('select status from incidents'))
    .toEqual([{ status: 'cancelled' }]);
  expect(caller.dialedNumbers).toEqual(['112']);
});
