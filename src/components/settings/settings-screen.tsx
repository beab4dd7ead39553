import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuietHoursRow } from '@/components/responder/quiet-hours-row';
import { TabScreen } from '@/components/shell/tab-screen';
import { LinkRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useProfile } from '@/hooks/use-profile';

import { AccountSection } from './account-section';
import { AppSection } from './app-section';
import { CountryRow } from './country-row';
import { HomeNoteRow } from './home-note-row';
import { RadiusRow } from './radius-row';
import { TestNumberRow } from './test-number-row';

const LINKS = [
  { path: '/instructions', labelKey: 'settings.instructions', icon: BookOpen },
  { path: '/donate', labelKey: 'donate.title', icon: Heart },
  { path: '/about', labelKey: 'about.title', icon: Info },
] as const;

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  // After a sign-out, the screen stays mounted until the navigator has removed it.
  if (profile === null) return null;

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <RowGroup title={t('settings.sections.emergency')}>
        <CountryRow />
        <HomeNoteRow />
      </RowGroup>
      <RowGroup title={t('settings.sections.volunteer')}>
        <RadiusRow savedRadiusKm={profile.alertRadiusKm} />
        <QuietHoursRow />
      </RowGroup>
      <RowGroup title={t('settings.sections.testMode')}>
        <TestNumberRow testNumber={profile.testNumber} />
      </RowGroup>
      <AppSection />
      <RowGroup title={t('settings.sections.more')}>
        {LINKS.map(({ path, labelKey, icon }) => (
          <LinkRow
            key={path}
            icon={icon}
            label={t(labelKey)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>
      <AccountSection profile={profile} />
    </TabScreen>
  );
}
