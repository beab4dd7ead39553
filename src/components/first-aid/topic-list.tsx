import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideLink } from '@/components/slides/guide-link';
import { RowGroup } from '@/components/ui/row-group';

import type { FirstAidTopic } from './first-aid-topics';

export function TopicList({
  title,
  topics,
}: {
  title: string;
  topics: FirstAidTopic[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup title={title}>
      {topics.map(({ id, thumbnail }) => (
        <GuideLink
          key={id}
          href={`/first-aid/${id}`}
          scene={thumbnail}
          title={t(`firstAid.topics.${id}.title`)}
          summary={t(`firstAid.topics.${id}.summary`)}
        />
      ))}
    </RowGroup>
  );
}
