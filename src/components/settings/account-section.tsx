import { firstNameSchema } from '@nearhand/domain/contract/fields';
import type { Profile } from '@nearhand/domain/contract/profile';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

import { EditableTextRow } from './editable-text-row';
import { EndSessionSheet, type SessionEnd } from './end-session-sheet';
import { FirstNameField } from './first-name-field';

export function AccountSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { formatEmail } = useFormatters();
  const [actionToConfirm, setActionToConfirm] = useState<SessionEnd | null>(null);

  return (
    <>
      <RowGroup title={t('settings.sections.account')}>
        <EditableTextRow
          icon={User}
          label={t('settings.firstName.label')}
          description={profile.firstName ?? undefined}
          Field={FirstNameField}
          schema={firstNameSchema}
          savedText={profile.firstName ?? ''}
          onSave={(firstName) => session.updateProfile({ firstName })}
        />
        <Row icon={Mail} label={t('settings.email')} description={formatEmail(profile.email)} />
        <LinkRow
          icon={LogOut}
          label={t('settings.signOut.action')}
          trailing={null}
          onPress={() => setActionToConfirm('signOut')}
        />
        <LinkRow
          icon={Trash}
          label={t('settings.deleteAccount.action')}
          isDestructive
          trailing={null}
          onPress={() => setActionToConfirm('deleteAccount')}
        />
      </RowGroup>
      {actionToConfirm ? (
        <EndSessionSheet action={actionToConfirm} onClose={() => setActionToConfirm(null)} />
      ) : null}
    </>
  );
}
