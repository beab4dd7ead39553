import { GROUP_MAX_MEMBERS } from '@nearhand/domain/limits';
import { createEnvironment } from '@test/fakes/environment';
import { enterText, getInput, pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';

/** The signed-in user, and Mara, who owns another group. */
async function createScenario() {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone();
  const groupsApi = phone.runtime.api.groups;
  const ownCode = (await groupsApi.listGroups()).own.joinCode;
  const otherGroups = await server.createUser({ firstName: 'Mara' }).request('GET', '/groups');
  const addMember = (firstName: string) =>
    server.createUser({ firstName }).request('POST', '/groups/join', { code: ownCode });
  return { clock, phone, groupsApi, ownCode, otherCode: otherGroups.body.own.joinCode, addMember };
}

const openGroups = (phone) => renderApp(phone, '/groups');

async function submitCode(code: string) {
  await enterText('Group code', code);
  await pressButton('Join');
}

describe('the own group', () => {
  it('starts with a code and no members', async () => {
    const { phone, ownCode } = await createScenario();
    await openGroups(phone);

    expect(screen.getByText(ownCode)).toBeOnTheScreen();
    expect(screen.getByText(/No members yet/)).toBeOnTheScreen();
  });

  it('copies the code', async () => {
    const { phone, ownCode } = await createScenario();
    await openGroups(phone);

    await pressButton('Copy');

    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(phone.device.copiedTexts).toEqual([ownCode]);
  });

  it('shares the code in an invitation', async () => {
    const { phone, ownCode } = await createScenario();
    await openGroups(phone);

    await pressButton('Share');

    expect(phone.device.sharedTexts).toEqual([expect.stringContaining(ownCode)]);
  });

  it('shows the new code after a renewal', async () => {
    const { phone, groupsApi, ownCode } = await createScenario();
    await openGroups(phone);

    await pressButton('Make a new code');
    await pressButton('Replace code');

    const { joinCode } = (await groupsApi.listGroups()).own;
    expect(joinCode).not.toBe(ownCode);
    expect(screen.getByText(joinCode)).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const { phone, groupsApi, addMember } = await createScenario();
    await addMember('Jonas');
    await openGroups(phone);

    await pressButton('Remove Jonas');
    await pressButton('Remove member');

    expect(screen.getByText(/No members yet/)).toBeOnTheScreen();
    expect((await groupsApi.listGroups()).own.members).toEqual([]);
  });

  it('removes the row of a member who has already left', async () => {
    const { phone, groupsApi, addMember } = await createScenario();
    await addMember('Jonas');
    await openGroups(phone);
    const { own } = await groupsApi.listGroups();
    await groupsApi.removeMember(own.id, own.members[0].userId);

    await pressButton('Remove Jonas');
    await pressButton('Remove member');

    expect(screen.getByText(/No members yet/)).toBeOnTheScreen();
  });

  it('renders only the visible rows of a full group', async () => {
    const { phone, addMember } = await createScenario();
    for (let index = 0; index < GROUP_MAX_MEMBERS; index += 1) await addMember(`Member ${index}`);
    await openGroups(phone);

    expect(screen.getByText('200')).toBeOnTheScreen();
    expect(screen.getAllByText('Remove').length).toBeLessThan(30);
  });
});

describe('another group', () => {
  it('is joined with a code in lower case with a dash', async () => {
    const { phone, otherCode } = await createScenario();
    await openGroups(phone);

    await submitCode(`${otherCode.slice(0, 3)}-${otherCode.slice(3)}`.toLowerCase());

    expect(screen.getByText('Mara’s group')).toBeOnTheScreen();
    expect(getInput('Group code')).toHaveDisplayValue('');
  });

  it('is listed once when joined twice', async () => {
    const { phone, otherCode } = await createScenario();
    await openGroups(phone);

    await submitCode(otherCode);
    await submitCode(otherCode);

    expect(screen.getAllByText('Mara’s group')).toHaveLength(1);
  });

  it.each([
    ['k7m', /has 6 characters/],
    ['k7m-2xo', /never 0, 1, I, L or O/],
    ['k7m-2xq', /No group has this code/],
  ])('is not joined with %j, and the cause is shown', async (code, expectedMessage) => {
    await openGroups((await createScenario()).phone);

    await submitCode(code);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getInput('Group code')).toHaveDisplayValue(code);
  });

  it('is left after a confirmation', async () => {
    const { phone, groupsApi, otherCode } = await createScenario();
    await groupsApi.joinGroup(otherCode);
    await openGroups(phone);

    await pressButton('Leave the group of Mara');
    await pressButton('Leave group');

    expect(screen.getByText('You have not joined a group yet.')).toBeOnTheScreen();
    expect((await groupsApi.listGroups()).joined).toEqual([]);
  });
});

describe('loading', () => {
  it('fails visibly at the timeout', async () => {
    const { clock, phone } = await createScenario();
    phone.device.behaviors.request = 'hang';
    await renderApp(phone, '/groups');
    expect(screen.getByText('Loading')).toBeOnTheScreen();

    await act(() => clock.advance(REQUEST_TIMEOUT_MS));

    expect(screen.getByText('Your groups did not load')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { phone, ownCode } = await createScenario();
    phone.device.behaviors.request = 'fail';
    await renderApp(phone, '/groups');

    phone.device.behaviors.request = 'succeed';
    await pressButton('Try again');

    expect(screen.getByText(ownCode)).toBeOnTheScreen();
  });

  it('keeps the content and shows a notice when a refresh fails', async () => {
    const { phone, ownCode } = await createScenario();
    await openGroups(phone);
    phone.device.behaviors.request = 'fail';

    await pressButton('Refresh');

    expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
    expect(screen.getByText(ownCode)).toBeOnTheScreen();
  });

  it('repeats when the tab regains focus', async () => {
    const { phone, addMember } = await createScenario();
    await openGroups(phone);
    await pressControl('tab', 'Home');
    await addMember('Jonas');

    await pressControl('tab', 'Test groups');

    expect(screen.getByText('Jonas')).toBeOnTheScreen();
  });
});
