export interface SmsMessage {
  /** An E.164 test number, or an emergency service's national text number such as 112. */
  to: string;
  body: string;
}

/** Sends the coordinates message. The deployer implements it. */
export interface SmsGateway {
  /** Resolves once the provider has accepted `message`. */
  send(message: SmsMessage): Promise<void>;
}
