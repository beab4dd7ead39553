import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import { UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';
import { replaceEqualDeep } from '@tanstack/react-query';

import { createUnreachableError, isRefusal } from '@/api/api-error';
import type { EndAction } from '@/api/incidents';
import type { Core } from '@/stores/core';

import type { AlertHandle } from './alert-handle';
import type { EndQueue } from './end-queue';
import { getIncidentId, isTestAlarm } from './running-alert';

export interface IncidentSync {
  /** Uploads the incident, or refreshes it once that is no longer needed or allowed. */
  synchronize(): Promise<void>;
  refreshIncident(): Promise<void>;
  /** Sends a request about the incident and applies its response. Rejects if the request fails. */
  applyRequest(sendRequest: (incidentId: string) => Promise<ReporterView>): Promise<ReporterView>;
  /** Queues the end of whatever the server may have stored. */
  endIncident(action: EndAction): void;
}

/** Keeps one alert and its incident on the server in step. */
export function createIncidentSync(
  { api, services }: Core,
  { getAlert, hasEnded, dispatch }: AlertHandle,
  endQueue: EndQueue,
): IncidentSync {
  let requestCount = 0;
  let appliedRequestNumber = 0;
  let endAction: EndAction | undefined;

  const applyRequest: IncidentSync['applyRequest'] = async (sendRequest) => {
    requestCount += 1;
    const requestNumber = requestCount;
    const incident = await sendRequest(getIncidentId(getAlert()));
    // Responses can overtake each other.
    if (requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      // An unchanged view keeps its identity, so that a poll renders none of a drill's 200 rows.
      dispatch({
        type: 'incidentReceived',
        incident: replaceEqualDeep(getAlert().incident, incident),
      });
    }
    return incident;
  };

  /** Dispatches the failure of `operation`, unless another request has succeeded since its start. */
  async function runOperation(operation: () => Promise<unknown>): Promise<void> {
    const initialRequestNumber = appliedRequestNumber;
    try {
      await operation();
    } catch (error) {
      if (appliedRequestNumber !== initialRequestNumber) return;
      dispatch(
        isRefusal(error)
          ? { type: 'requestRefused', refusal: { code: error.code, message: error.message } }
          : { type: 'requestFailed' },
      );
    }
  }

  async function uploadIncident(): Promise<void> {
    // While an earlier incident is active, the server would answer with that one.
    if (!(await endQueue.flushEnds())) throw createUnreachableError();

    const alert = getAlert();
    const delayMs = Math.max(0, services.clock.now() - alert.raisedAt);
    if (hasEnded() || alert.position === null) return;
    if (delayMs > UPLOAD_MAX_DELAY_MS) throw createUnreachableError();

    const { timestamp, ...position } = alert.position;
    const { country } = alert.countryResolution;
    const body = { id: alert.id, isTest: isTestAlarm(alert), country, delayMs, ...position };
    let incidentId = alert.id;
    dispatch({ type: 'uploadStarted' });
    try {
      incidentId = (await applyRequest(() => api.incidents.createIncident(body))).id;
    } finally {
      // An end that was sent during the upload may have reached the server first.
      if (endAction !== undefined) endQueue.enqueueEnd(incidentId, endAction);
    }
  }

  async function refreshIncident(): Promise<void> {
    const { composer, incident } = getAlert();
    const hasUnreportedText =
      composer?.result === 'sent' && composer.hasPosition && incident?.smsStatus !== 'sent';
    // The report is answered with the incident too, so it takes the place of this refresh.
    await runOperation(() =>
      applyRequest((id) =>
        hasUnreportedText
          ? api.incidents.reportComposerResult(id, 'sent')
          : api.incidents.getReporterView(id),
      ),
    );
  }

  return {
    applyRequest,
    refreshIncident,
    async synchronize() {
      const { uploadStatus, hasAttemptedUpload } = getAlert();
      if (uploadStatus === 'pending' || uploadStatus === 'queued') {
        await runOperation(uploadIncident);
      } else if (hasAttemptedUpload) {
        await refreshIncident();
      }
    },
    endIncident(action) {
      endAction = action;
      const alert = getAlert();
      if (alert.hasAttemptedUpload) endQueue.enqueueEnd(getIncidentId(alert), action);
    },
  };
}
