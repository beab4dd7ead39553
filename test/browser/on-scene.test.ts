import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { buildVolunteer, CALLER } from './support/personas';
import { acceptRequest, raiseAlert } from './support/steps';

const NOTE = '3rd floor, bell <b>12</b>';

test('three volunteers share the work at the scene', async ({ backend, openSignedInPhone }) => {
  const caller = await openSignedInPhone(CALLER);
  const first = await openSignedInPhone(buildVolunteer(300, 'First'));
  const second = await openSignedInPhone(buildVolunteer(600, 'Second'));
  const third = await openSignedInPhone(buildVolunteer(900, 'Third'));
  await raiseAlert(caller);
  const alertScreen = caller.page.getByRole('main');

  await test.step('the note reaches an acceptor live, and nobody else', async () => {
    await acceptRequest(first, 'Go to the patient');
    await caller.getButton('Add a note').click();
    await caller.page.getByRole('textbox', { name: 'Note for volunteers' }).fill(NOTE);
    await caller.getButton('Send note').click();

    await expect(first.getText(NOTE)).toBeVisible();
    await expect(second.getButton('Accept')).toBeVisible();
    await expect(second.getText(NOTE)).toBeHidden();
  });

  await test.step('later acceptors get the open tasks, and the caller sees them', async () => {
    await acceptRequest(second, 'Fetch a defibrillator');
    await acceptRequest(third, 'Help with CPR');

    await expect(caller.getText('3 accepted')).toBeVisible();
    await expect(caller.getText('Unlock the door')).toBeVisible();
    await expect(alertScreen).toContainText(
      /First.*Goes straight to the patient.*Second.*Brings a defibrillator.*Third.*Helps with CPR/,
    );
  });

  await test.step('the nearest defibrillator has its place, hours and source', async () => {
    await second.getButton(/3 defibrillators nearby/).click();

    const sheet = second.page.getByRole('dialog', { name: 'Defibrillators' });
    await expect(sheet).toContainText(
      /Example Pharmacy.*Yellow cabinet outside.*24\/7.*Made-up examples.*Example Library/,
    );
    await second.page.keyboard.press('Escape');
  });

  await test.step('a withdrawal moves the tasks up', async () => {
    await first.getButton('Withdraw').click();
    await first.getButton('Yes, withdraw').click();

    await expect(first.getHeading('You have withdrawn')).toBeVisible();
    await expect(first.getText(NOTE)).toBeHidden();
    await expect(second.getHeading('Go to the patient')).toBeVisible();
    await expect(third.getHeading('Fetch a defibrillator')).toBeVisible();
    await expect(caller.getText('2 accepted')).toBeVisible();
  });

  await test.step('the caller sees an arrival', async () => {
    await second.getButton('I’ve arrived').click();

    await expect(alertScreen).toContainText(/Second.*Arrived.*Third.*On the way/);
    expect(
      await backend.database.query('select status from response_requests order by answered_at'),
    ).toEqual([{ status: 'withdrawn' }, { status: 'arrived' }, { status: 'accepted' }]);
  });

  await test.step('the metronome counts compressions', async () => {
    await second.getButton('First aid').click();
    await second.getButton(/^CPR metronome/).click();
    await second.page.getByRole('radio', { name: '30:2' }).click();
    await second.getButton('Start').click();

    await expect(second.getText('Press on every beat')).toBeVisible();
    await expect
      .poll(async () => Number(await second.getText(/^\d+$/).innerText()))
      .toBeGreaterThan(2);
  });
});
