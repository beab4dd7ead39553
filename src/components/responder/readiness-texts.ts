import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/i18n/formatters';
import type { QuietPeriod } from '@/stores/responder/quiet-time';
import type { ReadinessProblem } from '@/stores/responder/readiness';

export function describeProblem(
  t: TFunction,
  { name }: ReadinessProblem,
): { title: string; message: string } {
  // The shared texts of the other permissions describe the impact on a reporter.
  if (name === 'notifications' || name === 'doNotDisturb' || name === 'backgroundLocation') {
    return { title: t(`permissions.${name}.title`), message: t(`permissions.${name}.impact`) };
  }
  return t(`responder.problems.${name}`, { returnObjects: true });
}

export function describeQuietPeriod(
  t: TFunction,
  { formatTime }: Formatters,
  { reason, endTime }: QuietPeriod,
): string {
  return t(`responder.status.${reason}`, { time: formatTime(endTime) });
}
