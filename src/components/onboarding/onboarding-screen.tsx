import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '@/components/brand/brand-header';
import { SignedOutActions } from '@/components/call/signed-out-actions';
import { PermissionsScene } from '@/components/illustrations/app/phone-scenes';
import { AmbulanceScene, HelpNearbyScene } from '@/components/illustrations/app/street-scenes';
import { LanguageButton } from '@/components/sign-in/language-button';
import type { Slide } from '@/components/slides/slide-content';
import { SlideScreen } from '@/components/slides/slide-screen';
import { useRuntime } from '@/hooks/use-runtime';

import { PermissionList } from './permission-list';

const STEPS = [
  { name: 'purpose', scene: <HelpNearbyScene /> },
  { name: 'disclaimer', scene: <AmbulanceScene /> },
  {
    name: 'permissions',
    scene: <PermissionsScene />,
    details: <PermissionList />,
    isSceneOptional: true,
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const slides = STEPS.map<Slide>(({ name, ...slide }) => ({
    ...slide,
    title: t(`onboarding.${name}.title`),
    text: t(`onboarding.${name}.text`),
  }));

  return (
    <SlideScreen
      banner={
        <BrandHeader>
          <LanguageButton />
        </BrandHeader>
      }
      slides={slides}
      finishAction={{
        label: t('onboarding.finish'),
        onPress: () => preferences.updatePreferences({ hasFinishedOnboarding: true }),
      }}
      secondaryActions={<SignedOutActions />}
    />
  );
}
