import type { ComposerResult } from '@nearhand/domain/contract/statuses';

export interface Dialer {
  /**
   * Opens the phone app with `number` filled in; the user starts the call. The promise may reject
   * or never settle, and does not tell whether a call took place.
   */
  open(number: string): Promise<void>;
}

export interface Composer {
  /** Opens the messages app. Call it only in the foreground, and one at a time. */
  open(message: { to: string; body: string }): Promise<ComposerResult>;
}
