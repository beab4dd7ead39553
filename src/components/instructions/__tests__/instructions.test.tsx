import { createEnvironment } from '@test/fakes/environment';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

async function renderOfflineAndSignedOut(path?: string, languageTags = ['en-GB']) {
  const phone = await createEnvironment().createPhone({
    behaviors: { request: 'fail' },
    languageTags,
  });
  await renderApp(phone, path);
  return phone;
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

/** Sends the responder events of a one-finger drag by `dx` and `dy`. */
async function dragSlide(dx: number, dy = 0) {
  let element = screen.getAllByRole('heading').at(-1);
  while (!element.props.onMoveShouldSetResponderCapture) element = element.parent;
  const handlers = element.props;
  const createEvent = (timestamp: number) => ({
    nativeEvent: {},
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: timestamp,
          previousPageX: 0,
          previousPageY: 0,
          currentPageX: dx,
          currentPageY: dy,
        },
      ],
    },
  });
  await act(async () => {
    handlers.onMoveShouldSetResponderCapture(createEvent(1));
    if (!handlers.onMoveShouldSetResponder(createEvent(1))) return;
    handlers.onResponderGrant(createEvent(1));
    handlers.onResponderMove(createEvent(2));
    handlers.onResponderRelease(createEvent(2));
  });
}

it.each([
  { link: /^Getting help/, expectedHeading: 'Hold for 2 seconds' },
  { link: /^Helping as a volunteer/, expectedHeading: 'Switch on to help' },
  { link: /^Practising in test mode/, expectedHeading: 'Set a test number' },
  { link: /^First aid/, expectedHeading: 'Other emergencies' },
])('opens $link offline and signed out', async ({ link, expectedHeading }) => {
  await renderOfflineAndSignedOut();

  await pressButton('Instructions');
  await pressButton(link);

  expect(getHeading(expectedHeading)).toBeVisible();
});

it.each([
  { link: /^Getting help/, stepCount: 6 },
  { link: /^Helping as a volunteer/, stepCount: 6 },
  { link: /^Practising in test mode/, stepCount: 5 },
])('returns to the list after the $stepCount steps of $link', async ({ link, stepCount }) => {
  await renderOfflineAndSignedOut('/instructions');
  await pressButton(link);

  for (let step = 1; step < stepCount; step += 1) await pressButton('Next');
  await pressButton('Done');

  expect(getHeading('How Nearhand works')).toBeVisible();
});

it('returns to the previous step', async () => {
  await renderOfflineAndSignedOut('/instructions/get-help');
  await pressButton('Next');

  await pressButton('Previous step');

  expect(screen.getByLabelText('Step 1 of 6')).toBeVisible();
});

it.each([
  { gesture: 'a swipe to the left', dx: -80, dy: 0, expectedStep: 3 },
  { gesture: 'a swipe to the right', dx: 80, dy: 0, expectedStep: 1 },
  { gesture: 'a short drag', dx: -30, dy: 0, expectedStep: 2 },
  { gesture: 'a diagonal scroll', dx: -80, dy: 120, expectedStep: 2 },
])('shows step $expectedStep after $gesture on step 2', async ({ dx, dy, expectedStep }) => {
  await renderOfflineAndSignedOut('/instructions/get-help');
  await pressButton('Next');

  await dragSlide(dx, dy);

  expect(screen.getByLabelText(`Step ${expectedStep} of 6`)).toBeVisible();
});

it('stays on the first step after a swipe backwards', async () => {
  await renderOfflineAndSignedOut('/instructions/get-help');

  await dragSlide(80);

  expect(getHeading('Hold for 2 seconds')).toBeVisible();
});

it('advances after a swipe to the right in a right-to-left language', async () => {
  const { runtime } = await renderOfflineAndSignedOut('/instructions/get-help', ['ar']);

  await dragSlide(80);

  expect(getHeading(runtime.language.i18n.t('instructions.steps.call.title'))).toBeVisible();
});

it('leads from an unknown topic to the list', async () => {
  await renderOfflineAndSignedOut('/instructions/unknown');

  await pressButton('Show all guides');

  expect(getHeading('How Nearhand works')).toBeVisible();
});
