export { MetronomeScreen as default } from '@/components/metronome/metronome-screen';
