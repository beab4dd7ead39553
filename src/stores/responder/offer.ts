import type { AlertData } from '@nearhand/domain/contract/alerts';
import { idSchema, latitudeSchema, longitudeSchema } from '@nearhand/domain/contract/fields';
import { type AcceptorView, acceptorViewSchema } from '@nearhand/domain/contract/incident-views';
import { endedStatusSchema } from '@nearhand/domain/contract/statuses';
import { z } from 'zod';

// An offer's state machine: offered -> accepted -> finished, or offered -> finished.

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

const outcomeSchema = z.enum([
  ...endedStatusSchema.options,
  'declined',
  'withdrawn',
  'timedOut',
  // A fresh fix contradicted the older one that put the alert in range.
  'outOfRange',
  // A snapshot no longer listed the open offer.
  'unlisted',
  // The server no longer knows the acceptance, or the incident ended with an unknown status.
  'unavailable',
  // The server refused the acceptance.
  'tooLate',
  'tooFar',
  'alreadyResponding',
  'limitReached',
  'refused',
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** Both times are the server's, in milliseconds since the Unix epoch. */
const offerBaseSchema = z.object({
  incidentId: idSchema,
  isTest: z.boolean(),
  createdAt: z.number(),
  raisedAt: z.number(),
  hasReportedFalseAlarm: z.boolean(),
});

const openOfferSchema = offerBaseSchema.extend({
  phase: z.literal('offered'),
  /** Rounded to about 100 m. */
  scene: coordinatesSchema,
});
export type OpenOffer = z.infer<typeof openOfferSchema>;

const acceptedOfferSchema = offerBaseSchema.extend({
  phase: z.literal('accepted'),
  /** Rounded until `view` is set, then exact. */
  scene: coordinatesSchema,
  /** Null until the server has confirmed the acceptance. */
  view: acceptorViewSchema.nullable(),
  hasArrived: z.boolean(),
});
export type AcceptedOffer = z.infer<typeof acceptedOfferSchema>;

/** Holds no position, name or note. */
const finishedOfferSchema = offerBaseSchema.extend({
  phase: z.literal('finished'),
  outcome: outcomeSchema,
  /** Whether the server had confirmed an acceptance. */
  wasConfirmed: z.boolean(),
  /** True from the unrequested end of an acceptance until the responder has seen it. */
  needsStandDown: z.boolean(),
});
export type FinishedOffer = z.infer<typeof finishedOfferSchema>;

export const offerSchema = z.discriminatedUnion('phase', [
  openOfferSchema,
  acceptedOfferSchema,
  finishedOfferSchema,
]);
export type Offer = z.infer<typeof offerSchema>;

export type OfferEvent =
  | { type: 'accepted' }
  | { type: 'viewReceived'; view: AcceptorView }
  | { type: 'arrived' }
  | { type: 'finished'; outcome: Outcome }
  | { type: 'standDownSeen' }
  | { type: 'falseAlarmReported' };

export function createOffer(alert: AlertData): OpenOffer {
  return {
    phase: 'offered',
    incidentId: alert.incidentId,
    isTest: alert.isTest,
    createdAt: Date.parse(alert.createdAt),
    raisedAt: Date.parse(alert.raisedAt),
    hasReportedFalseAlarm: false,
    scene: { lat: alert.lat, lon: alert.lon },
  };
}

function finishOffer(offer: OpenOffer | AcceptedOffer, outcome: Outcome): FinishedOffer {
  const wasAccepted = offer.phase === 'accepted';
  return {
    // Parsing strips `scene` and `view`.
    ...offerBaseSchema.parse(offer),
    phase: 'finished',
    outcome,
    wasConfirmed: wasAccepted && offer.view !== null,
    needsStandDown: wasAccepted && outcome !== 'withdrawn',
  };
}

function applyView(offer: AcceptedOffer, view: AcceptorView): Offer {
  const { status, lat, lon, response } = view;
  if (status !== 'active') return finishOffer({ ...offer, view }, status);
  return {
    ...offer,
    view,
    scene: lat === null || lon === null ? offer.scene : { lat, lon },
    hasArrived: offer.hasArrived || response.status === 'arrived',
  };
}

/** Returns `offer` itself if `event` does not apply in its phase, as with a late response. */
export function applyOfferEvent(offer: Offer, event: OfferEvent): Offer {
  switch (event.type) {
    case 'accepted':
      if (offer.phase !== 'offered') return offer;
      return { ...offer, phase: 'accepted', view: null, hasArrived: false };
    case 'viewReceived':
      return offer.phase === 'accepted' ? applyView(offer, event.view) : offer;
    case 'arrived':
      return offer.phase === 'accepted' ? { ...offer, hasArrived: true } : offer;
    case 'finished':
      return offer.phase === 'finished' ? offer : finishOffer(offer, event.outcome);
    case 'standDownSeen':
      return offer.phase === 'finished' ? { ...offer, needsStandDown: false } : offer;
    case 'falseAlarmReported':
      return { ...offer, hasReportedFalseAlarm: true };
  }
}
