import type { NewIncident } from '@nearhand/domain/contract/incident-requests';
import {
  type AcceptorView,
  acceptorViewSchema,
  type ReporterView,
  reporterViewSchema,
} from '@nearhand/domain/contract/incident-views';
import type { ComposerResult } from '@nearhand/domain/contract/statuses';
import type { Coordinates } from '@nearhand/domain/geo';

import type { SendRequest } from './client';

export type EndAction = 'cancel' | 'close';

export interface IncidentsApi {
  createIncident(body: NewIncident): Promise<ReporterView>;
  getReporterView(id: string): Promise<ReporterView>;
  updateNote(id: string, note: string): Promise<ReporterView>;
  retryMessage(id: string): Promise<ReporterView>;
  reportComposerResult(id: string, result: ComposerResult): Promise<ReporterView>;
  endIncident(id: string, action: EndAction): Promise<ReporterView>;
  /** `position` may be null only for a test alarm. */
  acceptOffer(id: string, position: Coordinates | null): Promise<AcceptorView>;
  getAcceptorView(id: string): Promise<AcceptorView>;
  sendResponse(id: string, action: 'decline' | 'withdraw' | 'arrived'): Promise<void>;
  reportFalseAlarm(id: string): Promise<void>;
}

/** `id` can come from a deep link, so it is encoded. */
const buildPath = (id: string, suffix = ''): string =>
  `/incidents/${encodeURIComponent(id)}${suffix}`;

export function createIncidentsApi(send: SendRequest): IncidentsApi {
  const postAsReporter = (path: string, body: object): Promise<ReporterView> =>
    send({ method: 'POST', path, body, schema: reporterViewSchema });

  return {
    createIncident: (body) => postAsReporter('/incidents', body),
    getReporterView: (id) =>
      send({ method: 'GET', path: buildPath(id), schema: reporterViewSchema }),
    updateNote: (id, note) =>
      send({ method: 'PATCH', path: buildPath(id), body: { note }, schema: reporterViewSchema }),
    retryMessage: (id) => postAsReporter(buildPath(id, '/message'), {}),
    reportComposerResult: (id, result) => postAsReporter(buildPath(id, '/message'), { result }),
    endIncident: (id, action) => postAsReporter(buildPath(id, `/${action}`), {}),
    acceptOffer: (id, position) =>
      send({
        method: 'POST',
        path: buildPath(id, '/respond'),
        body: { action: 'accept', lat: position?.lat, lon: position?.lon },
        schema: acceptorViewSchema,
      }),
    getAcceptorView: (id) =>
      send({ method: 'GET', path: buildPath(id), schema: acceptorViewSchema }),
    sendResponse: (id, action) =>
      send({ method: 'POST', path: buildPath(id, '/respond'), body: { action } }),
    reportFalseAlarm: (id) =>
      send({ method: 'POST', path: buildPath(id, '/false-alarm'), body: {} }),
  };
}
