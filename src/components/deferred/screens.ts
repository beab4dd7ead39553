// The screens that a browser downloads after its first frame. They form a single chunk, because
// Expo loads the modules that two chunks share at start-up. Import none of them anywhere else.
export { AboutScreen } from '@/components/about/about-screen';
export { DonateScreen } from '@/components/donate/donate-screen';
export { FirstAidScreen } from '@/components/first-aid/first-aid-screen';
export { FirstAidTopicScreen } from '@/components/first-aid/first-aid-topic-screen';
export { GroupsScreen } from '@/components/groups/groups-screen';
export { DrillScreen } from '@/components/history/drill-screen';
export { HistoryScreen } from '@/components/history/history-screen';
export { InstructionTopicScreen } from '@/components/instructions/instruction-topic-screen';
export { InstructionsScreen } from '@/components/instructions/instructions-screen';
export { MetronomeScreen } from '@/components/metronome/metronome-screen';
export { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
export { CountryScreen } from '@/components/settings/country-screen';
export { SettingsScreen } from '@/components/settings/settings-screen';
export { TestNumberScreen } from '@/components/settings/test-number-screen';
export { SignInScreen } from '@/components/sign-in/sign-in-screen';
