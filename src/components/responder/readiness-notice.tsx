import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/permissions/permission-notice';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import type { ReadinessProblem } from '@/stores/responder/readiness';

import { describeProblem } from './readiness-texts';

function PositionProblemNotice(texts: { title: string; message: string }): ReactElement {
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
  return <Notice {...texts} action={action} />;
}

/** One thing that stands between the responder and a request, with its remedy. */
export function ReadinessNotice({ problem }: { problem: ReadinessProblem }): ReactElement {
  const { t } = useTranslation();
  const texts = describeProblem(t, problem);
  if ('settingsPage' in problem) return <PermissionNotice problem={problem} {...texts} />;
  if (problem.name === 'offline' || problem.name === 'noPush') return <Notice {...texts} />;
  return <PositionProblemNotice {...texts} />;
}
