import Constants from 'expo-constants';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/brand/wordmark';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { navigateBack } from '@/lib/navigation';

import { Credits } from './credits';

const PROMISES = [
  { name: 'call', icon: Phone },
  { name: 'truth', icon: Eye },
  { name: 'privacy', icon: ShieldCheck },
] as const;

const DATA_TRANSFERS = ['account', 'alert', 'volunteer', 'accept'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')} onBack={navigateBack}>
      <View className="items-center gap-2 py-3">
        <Wordmark size="large" />
        {version ? (
          <Text variant="caption" color="muted">
            {t('about.version', { version })}
          </Text>
        ) : null}
        <Text align="center">{t('about.summary')}</Text>
      </View>
      <RowGroup title={t('about.promises.title')}>
        {PROMISES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`about.promises.${name}.title`)}
            description={t(`about.promises.${name}.text`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('about.data.title')}>
        {DATA_TRANSFERS.map((name) => (
          <Row
            key={name}
            label={t(`about.data.${name}.title`)}
            description={t(`about.data.${name}.text`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('about.disclaimer')}>
        <Text className="p-4">{t('onboarding.disclaimer.text')}</Text>
      </RowGroup>
      <Credits />
    </Screen>
  );
}
