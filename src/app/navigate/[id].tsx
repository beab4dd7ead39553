export { NavigateScreen as default } from '@/components/navigate/navigate-screen';
