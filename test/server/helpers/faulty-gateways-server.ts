import { readSettings } from '../../../server/settings';
import { startServer } from '../../../server/start-server';

/** Throws an error that quotes its input, as vendors' SDKs do, or reports the send and hangs. */
async function failSend(channel: string, input: unknown): Promise<never> {
  if (process.argv[2] === 'throw') {
    throw Object.assign(new Error(`Rejected ${JSON.stringify(input)}`), { input });
  }
  console.log(`${channel} send started`);
  return new Promise(() => undefined);
}

void startServer({
  settings: readSettings(process.env),
  clock: { now: Date.now },
  pushGateway: { send: (endpoint, payload) => failSend('push', { endpoint, payload }) },
  smsGateway: { send: (message) => failSend('sms', message) },
});
