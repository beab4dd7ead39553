export { AlertScreen as default } from '@/components/alert/alert-screen';
