export { RootNavigator as default } from '@/components/shell/root-navigator';
