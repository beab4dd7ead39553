import { assignTasks } from '../tasks';

function getTasks(distances, { hasNearbyAed = true } = {}) {
  const acceptors = distances.map((distanceM) => ({ distanceM }));
  return assignTasks(acceptors, hasNearbyAed).map(({ task }) => task);
}

it('assigns the open tasks in order, then the reserve', () => {
  expect(getTasks([100, 200, 300, 400, 500])).toEqual([
    'patient',
    'aed',
    'cpr',
    'guide',
    'reserve',
  ]);
});

it('skips the defibrillator task when none is nearby', () => {
  expect(getTasks([100, 200], { hasNearbyAed: false })).toEqual(['patient', 'cpr']);
});

it('sends a later, nearer acceptor to the patient without diverting the first', () => {
  expect(getTasks([900, 200, 500])).toEqual(['patient', 'patient', 'aed']);
});

it('sends the first acceptor to the patient when no distance is known', () => {
  expect(getTasks([null, null])).toEqual(['patient', 'aed']);
});
