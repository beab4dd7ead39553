import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { usePermissionRemedy } from '@/hooks/use-permission-remedy';
import type { PermissionProblem } from '@/stores/permission-problems';

interface PermissionNoticeProps {
  problem: PermissionProblem;
  /** Replace the texts that describe the impact on a caller. */
  title?: string;
  message?: string;
}

/** Says what a missing permission costs, and offers the way to grant it. */
export function PermissionNotice({ problem, title, message }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const remedy = usePermissionRemedy(problem);
  const impact = message ?? t(`permissions.${problem.name}.impact`);
  return (
    <Notice
      title={title ?? t(`permissions.${problem.name}.title`)}
      message={remedy ? impact : `${impact} ${t('permissions.browserHint')}`}
      action={remedy}
    />
  );
}
