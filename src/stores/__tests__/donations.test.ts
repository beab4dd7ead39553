import { createEnvironment } from '@test/fakes/environment';

import type { DonationStore } from '@/services/donation-store';

function createDonorPhone(buy: DonationStore['buy']) {
  const donationStore = { listTips: async () => [], buy };
  return createEnvironment().createSignedInPhone({ services: { donationStore } });
}

const getDonations = (phone) => phone.runtime.donations.state.getState().donations;

it('keeps a confirmed purchase across a restart', async () => {
  const phone = await createDonorPhone(async () => 'success');

  await phone.runtime.donations.buyTip('tip.small');
  await phone.launch();

  expect(getDonations(phone)).toEqual([
    { productId: 'tip.small', purchasedAt: '2027-03-10T12:00:00.000Z' },
  ]);
});

it.each(['cancelled', 'failed'] as const)('does not record a %s purchase', async (result) => {
  const phone = await createDonorPhone(async () => result);

  await phone.runtime.donations.buyTip('tip.small');

  expect(getDonations(phone)).toEqual([]);
});

it('reports a rejected purchase as failed', async () => {
  const phone = await createDonorPhone(() => Promise.reject(new Error('Injected failure.')));

  await expect(phone.runtime.donations.buyTip('tip.small')).resolves.toBe('failed');
});

it('erases the record on sign-out', async () => {
  const phone = await createDonorPhone(async () => 'success');
  await phone.runtime.donations.buyTip('tip.small');

  await phone.runtime.session.signOut();

  expect(getDonations(phone)).toEqual([]);
});
