import type { OwnGroup } from '@nearhand/domain/contract/groups';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmRequestSheet } from '@/components/ui/confirm-request-sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

import { CodeSharing } from './code-sharing';
import { useGroupActions } from './use-groups';

export function OwnGroupCard({ group }: { group: OwnGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const { renewJoinCode } = useGroupActions();
  const [isRenewalOpen, setIsRenewalOpen] = useState(false);

  return (
    <Card className="gap-1 pb-1">
      <Text variant="label" color="muted" align="center" headingLevel={2}>
        {t('groups.own.title')}
      </Text>
      {/* Already 2.5 times the body size; any larger and it would wrap on a narrow phone. */}
      <Text
        selectable
        allowFontScaling={false}
        variant="hero"
        size={40}
        align="center"
        className="pb-2 tracking-[3px]"
      >
        {formatLeftToRight(group.joinCode)}
      </Text>
      <CodeSharing key={group.joinCode} code={group.joinCode} />
      <Button
        label={t('groups.renew.action')}
        variant="ghost"
        onPress={() => setIsRenewalOpen(true)}
      />
      {isRenewalOpen ? (
        <ConfirmRequestSheet
          title={t('groups.renew.title')}
          message={t('groups.renew.message')}
          confirmLabel={t('groups.renew.confirm')}
          confirmVariant="primary"
          onConfirm={() => renewJoinCode(group.id)}
          onClose={() => setIsRenewalOpen(false)}
        />
      ) : null}
    </Card>
  );
}
