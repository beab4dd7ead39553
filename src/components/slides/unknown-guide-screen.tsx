import { type Href, router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { navigateBack } from '@/lib/navigation';

export function UnknownGuideScreen({
  title,
  listHref,
}: {
  title: string;
  listHref: Href;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} onBack={navigateBack}>
      <StateView
        icon={BookOpen}
        title={t('instructions.unknownGuide.title')}
        message={t('instructions.unknownGuide.message')}
        action={{
          label: t('instructions.unknownGuide.action'),
          onPress: () => router.dismissTo(listHref),
        }}
      />
    </Screen>
  );
}
