export { DonateScreen as default } from '@/components/donate/donate-screen';
