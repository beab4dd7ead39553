import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

/** The fakes settle through microtasks, so one turn of the event loop completes their work. */
const flushPromises = () => act(() => setImmediate());

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

/** The first text input that has `label`. A sheet can have the same label as its field. */
export function getInput(label: string) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(getInput(label), text);
  await flushPromises();
}
