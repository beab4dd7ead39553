import type { AlertEvent } from './alert-machine';
import type { RunningAlert } from './running-alert';

/** Ties asynchronous work to one alert, so that a late result never changes a later alert. */
export interface AlertHandle {
  /** The alert's current state, or its last state once it has ended. */
  getAlert(): RunningAlert;
  hasEnded(): boolean;
  /** Does nothing once the alert has ended. */
  dispatch(event: AlertEvent): void;
}
