/** `reserve` means that enough responders are coming; the responder may still go. */
export const TASKS = ['patient', 'aed', 'cpr', 'guide', 'reserve'] as const;
export type Task = (typeof TASKS)[number];

/**
 * Adds a task to each active acceptor. `acceptors` must be in order of acceptance.
 *
 * Tasks are derived, not stored: after a withdrawal the same rule moves the others up, and never
 * diverts a responder who is already going to the patient.
 */
export function assignTasks<Acceptor extends { distanceM: number | null }>(
  acceptors: readonly Acceptor[],
  hasNearbyAed: boolean,
): (Acceptor & { task: Task })[] {
  const openTasks: Task[] = hasNearbyAed ? ['aed', 'cpr', 'guide'] : ['cpr', 'guide'];
  let shortestDistanceM = Infinity;
  return acceptors.map((acceptor, index) => {
    const distanceM = acceptor.distanceM ?? Infinity;
    const isNearest = index === 0 || distanceM < shortestDistanceM;
    shortestDistanceM = Math.min(shortestDistanceM, distanceM);
    return { ...acceptor, task: isNearest ? 'patient' : (openTasks.shift() ?? 'reserve') };
  });
}
