import { createResponderScenario } from '@test/fakes/responder-scenario';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

const NOTE = 'Third floor';
const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** React Native flattens a view that is collapsable, which removes its live region. */
function isInLiveRegion(element) {
  if (element === null) return false;
  const { 'aria-live': politeness, collapsable } = element.props;
  return (politeness !== undefined && collapsable === false) || isInLiveRegion(element.parent);
}

function isAnnounced(text: string) {
  return Platform.OS === 'ios'
    ? announce.mock.calls.some(([message]) => message === text)
    : isInLiveRegion(screen.queryByText(text));
}

async function openNavigate() {
  const { clock, phone, raiseIncident } = await createResponderScenario();
  const incident = await raiseIncident();
  await renderApp(phone);
  await pressButton('Accept');
  await act(() => clock.advance(0));
  announce.mockClear();
  return incident;
}

it('announces a new note to the volunteer', async () => {
  const incident = await openNavigate();

  await act(() => incident.updateNote(NOTE));

  expect(isAnnounced(NOTE)).toBe(true);
});

it('keeps a covered screen silent', async () => {
  const incident = await openNavigate();
  await pressButton('First aid');

  await act(() => incident.updateNote(NOTE));

  expect(screen.getByText(NOTE, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(isAnnounced(NOTE)).toBe(false);
});
