import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

import type { Membership, SectionHeading } from './group-list-items';

export function SectionHeadingRow({ section, membershipCount }: SectionHeading): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isEmpty = membershipCount === 0;
  return (
    <View className="pb-2 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading" headingLevel={2}>
          {t(`groups.${section}.title`)}
        </Text>
        {isEmpty ? null : (
          <View>
            <Badge label={formatNumber(membershipCount)} />
          </View>
        )}
      </View>
      <Text variant="caption" color="muted">
        {t(`groups.${section}.${isEmpty ? 'empty' : 'description'}`)}
      </Text>
    </View>
  );
}

interface MembershipRowProps {
  membership: Membership;
  onEnd: (membership: Membership) => void;
}

export function MembershipRow({ membership, onEnd }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const { section, firstName } = membership;
  const name = firstName ?? t('common.unnamed');
  const isJoinedGroup = section === 'joined';
  return (
    <Card className="mb-2 p-0">
      <ActionRow
        icon={isJoinedGroup ? Users : User}
        label={isJoinedGroup ? t('groups.joined.name', { name }) : name}
      >
        <Button
          label={t(`groups.${section}.end.action`)}
          accessibilityLabel={t(`groups.${section}.end.actionLabel`, { name })}
          variant="ghost"
          className="-me-2"
          onPress={() => onEnd(membership)}
        />
      </ActionRow>
    </Card>
  );
}
