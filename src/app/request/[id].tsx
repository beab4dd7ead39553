export { RequestScreen as default } from '@/components/request/request-screen';
