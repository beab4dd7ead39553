export { DrillScreen as default } from '@/components/history/drill-screen';
