import { createEnvironment } from '@test/fakes/environment';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { screen } from '@testing-library/react-native';

import type { DonationStore } from '@/services/donation-store';

const TIPS = [
  { productId: 'tip.small', displayPrice: '€2' },
  { productId: 'tip.medium', displayPrice: '€5' },
  { productId: 'tip.large', displayPrice: '€10' },
];

async function openDonate(overrides: Partial<DonationStore> = {}) {
  const donationStore: DonationStore = {
    listTips: async () => TIPS,
    buy: async () => 'success',
    ...overrides,
  };
  const phone = await createEnvironment().createSignedInPhone({ services: { donationStore } });
  await renderApp(phone, '/donate');
}

it('says that tips are unavailable in a build without a donation store', async () => {
  await renderApp(await createEnvironment().createSignedInPhone(), '/donate');

  expect(screen.getByText(/Tips are not available in this build/)).toBeOnTheScreen();
});

it('thanks the user for a tip', async () => {
  await openDonate();

  await pressButton('Give €5');

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

it('lists a past tip with its date', async () => {
  await openDonate();

  await pressButton('Give €5');
  await pressButton('Done');

  expect(screen.getByText('10 Mar 2027')).toBeOnTheScreen();
});

it.each([
  ['cancelled', /You cancelled the payment/],
  ['failed', /The payment did not go through/],
] as const)('reports a purchase that is %s', async (result, expectedMessage) => {
  await openDonate({ buy: async () => result });

  await pressButton('Give €2');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('allows no second purchase while one is pending', async () => {
  await openDonate({ buy: () => new Promise(() => {}) });

  await pressButton('Give €2');

  expect(screen.getByRole('button', { name: 'Give €10' })).toBeDisabled();
});

it('reports that the tips failed to load', async () => {
  await openDonate({ listTips: () => Promise.reject(new Error('Injected failure.')) });

  expect(screen.getByText('The tips did not load')).toBeOnTheScreen();
});
