import { composer } from '../composer.web';
import { dialer } from '../dialer.web';

/** Installs a `document` and no `window`, so that navigating the page itself would throw. */
function recordFrameUrls() {
  const frameUrls = [];
  globalThis.document = {
    createElement: () => ({ style: {}, remove() {} }),
    body: { append: (frame) => frameUrls.push(frame.src) },
  };
  return frameUrls;
}

it('opens the dialer through a frame', async () => {
  const frameUrls = recordFrameUrls();

  await dialer.open('+493023125001');

  expect(frameUrls).toEqual(['tel:+493023125001']);
});

it('encodes the message body, so that its map link stays whole', async () => {
  const frameUrls = recordFrameUrls();

  await composer.open({ to: '+493023125001', body: 'TEST ?mlat=1&mlon=2' });

  expect(frameUrls).toEqual(['sms:+493023125001?body=TEST%20%3Fmlat%3D1%26mlon%3D2']);
});

it('does not claim that the message was sent', async () => {
  recordFrameUrls();

  expect(await composer.open({ to: '+493023125001', body: 'TEST' })).toBe('unknown');
});
