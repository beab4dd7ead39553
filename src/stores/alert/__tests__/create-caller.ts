import { createEnvironment } from '@test/fakes/environment';
import { offsetFromBerlin } from '@test/fixtures/positions';

import { getMessageStatus } from '../message-status';
import { getVolunteerStatus } from '../volunteer-status';

export const TEST_NUMBER = '+493023125042';

/** A signed-in phone in its own environment, with shorthands for its alert. */
export async function createCaller({ gateways = undefined, ...phoneOptions } = {}) {
  const { clock, server, createSignedInPhone } = createEnvironment({ gateways });
  const phone = await createSignedInPhone(phoneOptions);
  const getAlert = () => phone.runtime.alert.state.getState().alert;

  return {
    clock,
    server,
    phone,
    device: phone.device,
    getAlert,
    getMessageStatus: () => getMessageStatus(getAlert()),
    getVolunteerStatus: () => getVolunteerStatus(getAlert()),
    listUploads: () => phone.device.requests.filter(({ path }) => path === '/incidents'),
    listIncidentStatuses: () => server.getIncidents().map(({ status }) => status),
    async raiseAlert({ isTest = false } = {}) {
      const outcome = phone.runtime.alert.raiseAlert({ isTest });
      await clock.advance(0);
      return outcome;
    },
    async endAlert(action = 'cancel') {
      void phone.runtime.alert.endAlert(action);
      await clock.advance(0);
    },
    async acceptAsVolunteer() {
      const volunteer = server.createUser({ isResponder: true, responderCountry: 'DE' });
      const body = { action: 'accept', ...offsetFromBerlin(1000) };
      await volunteer.request('POST', `/incidents/${getAlert().id}/respond`, body);
      await clock.advance(0);
    },
  };
}
