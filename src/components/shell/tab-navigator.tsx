import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ModeQuestion } from '@/components/test-mode/mode-question';
import { useEntryStage } from '@/hooks/use-entry-stage';
import { useRunningAlertMode } from '@/hooks/use-running-alert';
import { useRuntime } from '@/hooks/use-runtime';

import { TabBar, TABS } from './tab-bar';

const STAGE_PATHS = { onboarding: '/onboarding', signIn: '/sign-in' } as const;

/** An alert outlasts the session, so Sign-in waits until it has ended. */
function SignedOutRedirect({ stage }: { stage: keyof typeof STAGE_PATHS }): ReactElement {
  const isAlertRunning = useRunningAlertMode() !== null;
  return <Redirect href={isAlertRunning ? '/alert' : STAGE_PATHS[stage]} />;
}

/** `/` is valid in every state of the app: this layout redirects when the tabs do not apply. */
export function TabNavigator(): ReactElement {
  const stage = useEntryStage();
  const needsConfirmation = useStore(useRuntime().mode.state, (state) => state.needsConfirmation);

  if (stage !== 'signedIn') return <SignedOutRedirect stage={stage} />;
  if (needsConfirmation) return <ModeQuestion />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
