export { TestNumberScreen as default } from '@/components/settings/test-number-screen';
