import type { PushPayload } from '@nearhand/domain/contract/alerts';
import type { PushSender } from '@nearhand/domain/push-gateway';

import type { SmsGateway, SmsMessage } from '../../server/sms-gateway';

interface Recorder<Message> {
  /** The messages whose send succeeded, oldest first. */
  sent: Message[];
  /** Runs before a message is recorded. Set it to make sends fail or hang, or to forward them. */
  onSend: ((message: Message) => Promise<void> | void) | null;
}

export type RecordingPushGateway = PushSender &
  Recorder<{ endpoint: string; payload: PushPayload }>;
export type RecordingSmsGateway = SmsGateway & Recorder<SmsMessage>;

async function recordMessage<Message>(
  recorder: Recorder<Message>,
  message: Message,
): Promise<void> {
  await recorder.onSend?.(message);
  recorder.sent.push(message);
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const gateway: RecordingPushGateway = {
    sent: [],
    onSend: null,
    send: (endpoint, payload) => recordMessage(gateway, { endpoint, payload }),
  };
  return gateway;
}

export function createRecordingSmsGateway(): RecordingSmsGateway {
  const gateway: RecordingSmsGateway = {
    sent: [],
    onSend: null,
    send: (message) => recordMessage(gateway, message),
  };
  return gateway;
}
