import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@nearhand/domain/duration';
import { createEnvironment } from '@test/fakes/environment';
import { BERLIN } from '@test/fixtures/positions';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

async function createScenario({ isTest = false } = {}) {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone({ profile: { testNumber: '+493023125042' } });
  const incident = { id: randomUUID(), isTest, ...BERLIN, accuracyM: 10, country: 'DE' };
  return { clock, server, phone, api: phone.runtime.api, incident };
}

async function deleteOnlyEntry() {
  await pressButton(/Delete the entry of/);
  await pressButton('Delete entry');
}

describe('History', () => {
  it('says so when there are no entries', async () => {
    await renderApp((await createScenario()).phone, '/history');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('shows a server error instead of an empty list', async () => {
    const { phone, server } = await createScenario();
    const body = JSON.stringify({ code: 'internal_error', message: 'Injected failure.' });
    server.fetch = async () => new Response(body, { status: 500 });

    await renderApp(phone, '/history');

    expect(screen.getByText('Your history did not load')).toBeOnTheScreen();
    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
  });

  it('shows the role, status, age and deletion date of an alert', async () => {
    const { api, clock, incident, phone } = await createScenario();
    await api.incidents.createIncident(incident);
    await api.incidents.endIncident(incident.id, 'close');
    await clock.advance(3 * MINUTE_MS);

    await renderApp(phone, '/history');

    expect(screen.getByText('You raised an alert')).toBeOnTheScreen();
    expect(screen.getByText('Help arrived')).toBeOnTheScreen();
    expect(screen.getByText('3 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Kept until 9 Apr 2027')).toBeOnTheScreen();
  });

  it('offers deletion only once the alert has ended', async () => {
    const { api, incident, phone } = await createScenario();
    await api.incidents.createIncident(incident);
    await renderApp(phone, '/history');
    expect(screen.queryByRole('button', { name: /Delete/ })).not.toBeOnTheScreen();

    await act(() => api.incidents.endIncident(incident.id, 'cancel'));

    expect(screen.getByRole('button', { name: /Delete/ })).toBeOnTheScreen();
  });

  it('deletes an own alert after a confirmation', async () => {
    const { api, incident, phone, server } = await createScenario();
    await api.incidents.createIncident(incident);
    await api.incidents.endIncident(incident.id, 'cancel');
    await renderApp(phone, '/history');

    await deleteOnlyEntry();

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    expect(server.getIncidents()).toEqual([]);
  });

  it('shows a failed deletion', async () => {
    const { api, incident, phone } = await createScenario();
    await api.incidents.createIncident(incident);
    await api.incidents.endIncident(incident.id, 'cancel');
    await renderApp(phone, '/history');
    phone.device.behaviors.request = 'fail';

    await deleteOnlyEntry();

    expect(screen.getByText(/cannot reach its server/)).toBeOnTheScreen();
  });

  it("deletes only a responder's own response", async () => {
    const { api, clock, incident, phone, server } = await createScenario({ isTest: true });
    const reporter = server.createUser({ testNumber: '+493023125043' });
    await api.groups.joinGroup((await reporter.request('GET', '/groups')).body.own.joinCode);
    await reporter.request('POST', '/incidents', incident);
    await api.incidents.sendResponse(incident.id, 'decline');
    await reporter.request('POST', `/incidents/${incident.id}/close`);
    await clock.advance(0);
    await renderApp(phone, '/history');

    await deleteOnlyEntry();

    expect(server.getResponses()).toEqual([]);
    expect(server.getIncidents()).toHaveLength(1);
  });
});

describe('the drill report', () => {
  async function openDrillReport() {
    const { api, incident, phone, server } = await createScenario({ isTest: true });
    const member = server.createUser({ firstName: 'Jonas' });
    const { own } = await api.groups.listGroups();
    await member.request('POST', '/groups/join', { code: own.joinCode });
    await api.incidents.createIncident(incident);
    await renderApp(phone, '/history');
    await pressButton('Drill report');
    return { incident, member };
  }

  it('lists a member who has not answered', async () => {
    await openDrillReport();

    expect(screen.getByText('Jonas')).toBeOnTheScreen();
    expect(screen.queryByText(/Answered after/)).not.toBeOnTheScreen();
  });

  it('shows an answer as it arrives', async () => {
    const { incident, member } = await openDrillReport();

    await act(() =>
      member.request('POST', `/incidents/${incident.id}/respond`, { action: 'accept' }),
    );

    expect(screen.getByText(/Answered after/)).toBeOnTheScreen();
  });

  it('says so when the test alarm no longer exists', async () => {
    await renderApp((await createScenario()).phone, `/drill/${randomUUID()}`);

    expect(screen.getByText('This report is gone')).toBeOnTheScreen();
  });
});
