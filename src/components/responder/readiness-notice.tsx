import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { usePermissionRemedy } from '@/hooks/use-permission-remedy';
import { useRuntime } from '@/hooks/use-runtime';
import type { PermissionProblem } from '@/stores/permission-problems';
import type { ReadinessProblem } from '@/stores/responder/readiness';

import { describeProblem } from './readiness-texts';

function PermissionProblemNotice({ problem }: { problem: PermissionProblem }): ReactElement {
  const { t } = useTranslation();
  const { title, message } = describeProblem(t, problem);
  const remedy = usePermissionRemedy(problem);
  return (
    <Notice
      title={title}
      message={remedy ? message : `${message} ${t('permissions.browserHint')}`}
      action={remedy}
    />
  );
}

function PositionProblemNotice({ problem }: { problem: ReadinessProblem }): ReactElement {
  const { t } = useTranslation();
  const { position } = useRuntime();
  const {
    data: outcome,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => position.refreshFix() });
  const hasFailed = outcome !== undefined && outcome.kind !== 'located';
  const idleLabel = t(hasFailed ? 'responder.locateFailed' : 'responder.updatePosition');
  const action = { label: isPending ? t('responder.locating') : idleLabel, onPress: mutate };
  return <Notice {...describeProblem(t, problem)} action={action} />;
}

/** One thing that stands between the responder and a request, with its remedy. */
export function ReadinessNotice({ problem }: { problem: ReadinessProblem }): ReactElement {
  const { t } = useTranslation();
  if ('settingsPage' in problem) return <PermissionProblemNotice problem={problem} />;
  if (problem.name === 'offline' || problem.name === 'noPush') {
    return <Notice {...describeProblem(t, problem)} />;
  }
  return <PositionProblemNotice problem={problem} />;
}
