export { LoadingView as default } from '@/components/ui/state-view';
