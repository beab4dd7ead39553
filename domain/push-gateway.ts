import type { PushPayload } from './contract/alerts';

/** Wakes a closed app. The deployer implements it; the app and the server each take their half. */
export interface PushGateway {
  /** Resolves with the endpoint under which `send` reaches this device. */
  register(): Promise<string>;
  /** Must deliver `payload` as a data-only push: the device decides whether to show anything. */
  send(endpoint: string, payload: PushPayload): Promise<void>;
  /** `handler` validates the payload itself. Returns a function that unsubscribes. */
  onReceive(handler: (payload: unknown) => Promise<void>): () => void;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;
