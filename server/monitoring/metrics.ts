import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  fanOutSeconds: Histogram;
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  openStreams: Gauge;
  failedSends: Counter<'channel'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const failedSends = new Counter({
    name: 'nearhand_failed_sends_total',
    help: 'Sends that failed or timed out',
    labelNames: ['channel'],
    registers,
  });
  // Prometheus sees the first failure as an increase only if the series starts at zero.
  for (const channel of ['push', 'sms', 'mail']) failedSends.inc({ channel }, 0);

  return {
    registry,
    failedSends,
    fanOutSeconds: new Histogram({
      name: 'nearhand_fan_out_seconds',
      help: 'Time from the notification of an alert to its write on the last stream',
      registers,
    }),
    requestSeconds: new Histogram({
      name: 'nearhand_request_seconds',
      help: 'Time to answer a request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    openStreams: new Gauge({
      name: 'nearhand_open_streams',
      help: 'Open alert streams',
      registers,
    }),
  };
}
