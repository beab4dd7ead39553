import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { buildVolunteer, CALLER, SCENE } from './support/personas';
import type { Phone } from './support/phone';
import { containsPosition, type RecordedRequest } from './support/recordings';
import {
  acceptRequest,
  cancelAlert,
  raiseAlert,
  signInWithMailedCode,
  switchVolunteeringOn,
} from './support/steps';

const NEAR_POSITION = buildVolunteer(1000).position;
const FAR_POSITION = buildVolunteer(8000).position;

/** These differ between any two users, wherever they are. */
const IDENTITY_FIELDS = ['authorization', 'code', 'email', 'firstName', 'pushEndpoint'];

function maskIdentity({ url, body, ...request }: RecordedRequest) {
  const maskedUrl = url.replace(/\/pushes\/.+/, '/pushes/*');
  return JSON.stringify(
    { url: maskedUrl, ...request, body: JSON.parse(body ?? 'null') },
    (key, value) => (IDENTITY_FIELDS.includes(key) ? '*' : value),
  );
}

/** Sorted, because concurrent requests start in any order. */
const listMaskedRequests = (phone: Phone) => phone.requests.map(maskIdentity).sort();

const listRequestsWithPosition = (phone: Phone) =>
  phone.requests.filter((request) =>
    [SCENE, NEAR_POSITION, FAR_POSITION].some((position) => containsPosition(request, position)),
  );

// The fixture adds that no phone contacts a host other than ours.
test('no request reveals where a volunteer is until they accept', async ({
  backend,
  createPhone,
  openSignedInPhone,
}) => {
  const caller = await openSignedInPhone(CALLER);
  const nearVolunteer = await createPhone({ position: NEAR_POSITION });
  const farVolunteer = await createPhone({ position: FAR_POSITION });
  await signInWithMailedCode(nearVolunteer, backend, 'Near');
  await signInWithMailedCode(farVolunteer, backend, 'Far');
  await switchVolunteeringOn(nearVolunteer);
  await switchVolunteeringOn(farVolunteer);

  await test.step('until an answer, both volunteers send the same requests', async () => {
    await raiseAlert(caller);
    await expect(nearVolunteer.getButton('Accept')).toBeVisible();
    await expect.poll(() => nearVolunteer.receivedPushes).toMatchObject([{ kind: 'alert' }]);
    await expect.poll(() => farVolunteer.receivedPushes).toMatchObject([{ kind: 'alert' }]);
    await expect(caller.getText('Text sent to 112')).toBeVisible();

    expect(listMaskedRequests(nearVolunteer)).toEqual(listMaskedRequests(farVolunteer));
  });

  await test.step('to the end, only the incident and Accept carry coordinates', async () => {
    await acceptRequest(nearVolunteer);
    await nearVolunteer.refreshFix();
    await nearVolunteer.getButton('I’ve arrived').click();
    await expect(caller.getText(/^Arrived$/)).toBeVisible();
    await cancelAlert(caller);
    await nearVolunteer.getButton('Done').click();

    expect(listRequestsWithPosition(caller)).toMatchObject([
      { method: 'POST', url: expect.stringMatching(/\/incidents$/) },
    ]);
    expect(listRequestsWithPosition(nearVolunteer)).toMatchObject([
      { url: expect.stringMatching(/\/respond$/), body: expect.stringContaining('"accept"') },
    ]);
    expect(listRequestsWithPosition(farVolunteer)).toEqual([]);
  });
});
