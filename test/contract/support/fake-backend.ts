import { createFakeServer } from '@test/fakes/server/fake-server';

import type { StartBackend } from './backend';

export const startFakeBackend: StartBackend = async (clock, gateways) => {
  let server = createFakeServer({ clock, gateways });
  return {
    url: server.url,
    fetch: (url, init) => server.fetch(url, init),
    createSession: async () => server.createUser(),
    getSignInCode: (email) => server.mails.findLast(({ to }) => to === email)?.code,
    listTexts: () => server.texts,
    listPushes: () => server.pushes,
    addAed: async (aed) => server.addAed(aed),
    suspendUser: async (email) => server.suspendUser(email),
    setSmsGatewayFailing: (isFailing) => server.setSmsGatewayFailing(isFailing),
    async reset() {
      server = createFakeServer({ clock, gateways });
    },
    close: async () => server.closeStreams(),
  };
};
