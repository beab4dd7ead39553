import { openURL } from 'expo-linking';

import { composer } from '../composer.web';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('encodes the message body, so that its map link stays whole', async () => {
  await composer.open({ to: '+493023125001', body: 'TEST ?mlat=1&mlon=2' });

  expect(openURL).toHaveBeenLastCalledWith('sms:+493023125001?body=TEST%20%3Fmlat%3D1%26mlon%3D2');
});

it('does not claim that the message was sent', async () => {
  expect(await composer.open({ to: '+493023125001', body: 'TEST' })).toBe('unknown');
});
