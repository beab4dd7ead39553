import { joinCodeSchema } from '@nearhand/domain/contract/fields';
import type { JoinedGroup } from '@nearhand/domain/contract/groups';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useTextForm } from '@/hooks/use-text-form';

import { useGroupActions } from './use-groups';

export function JoinForm({ joinedGroups }: { joinedGroups: JoinedGroup[] }): ReactElement {
  const { t } = useTranslation();
  const { joinGroup } = useGroupActions();
  const [lastJoinedId, setLastJoinedId] = useState<string>();
  const lastJoinedGroup = joinedGroups.find(({ id }) => id === lastJoinedId);
  const form = useTextForm({
    schema: joinCodeSchema,
    async onSubmit(code) {
      const group = await joinGroup(code);
      setLastJoinedId(group.id);
      Keyboard.dismiss();
    },
  });

  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {t('groups.join.title')}
      </Text>
      <FormTextField
        form={form}
        label={t('groups.join.label')}
        hint={t('groups.join.hint')}
        isLeftToRight
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <SubmitButton
            form={form}
            label={t('groups.join.submit')}
            size="medium"
            className="min-w-20"
          />
        }
      />
      {lastJoinedGroup && !form.isDirty ? (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('groups.join.success', {
            name: lastJoinedGroup.ownerFirstName ?? t('common.unnamed'),
          })}
        />
      ) : null}
    </Card>
  );
}
