export { NotFoundRedirect as default } from '@/components/shell/not-found-redirect';
