import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompressionsScene } from '@/components/illustrations/first-aid/cpr-scenes';
import { GuideLink } from '@/components/slides/guide-link';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/lib/navigation';

import { INSTRUCTION_TOPICS } from './instruction-topics';

export function InstructionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('instructions.title')} onBack={navigateBack}>
      <RowGroup title={t('instructions.appHeading')}>
        {INSTRUCTION_TOPICS.map(({ id, thumbnail }) => (
          <GuideLink
            key={id}
            href={`/instructions/${id}`}
            scene={thumbnail}
            title={t(`instructions.topics.${id}.title`)}
            summary={t(`instructions.topics.${id}.summary`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('instructions.firstAidHeading')}>
        <GuideLink
          href="/first-aid"
          scene={<CompressionsScene ageGroup="adult" />}
          title={t('firstAid.title')}
          summary={t('instructions.firstAidSummary')}
        />
      </RowGroup>
    </Screen>
  );
}
