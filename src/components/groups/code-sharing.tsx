import { SECOND_MS } from '@nearhand/domain/duration';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LiveRegion } from '@/components/ui/live-region';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/hooks/use-runtime';

const COPIED_LABEL_DURATION_MS = 3 * SECOND_MS;

export function CodeSharing({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { clock, sharing } = useRuntime().services;
  const copy = useMutation({ mutationFn: () => sharing.copyText(code) });
  const share = useMutation({
    mutationFn: async () => sharing.shareText?.(t('groups.own.invitation', { code })),
  });
  const { isSuccess: isCopied, reset: resetCopy } = copy;

  useAnnouncement(isCopied ? t('groups.own.copied') : undefined);
  useEffect(
    () => (isCopied ? clock.setTimer(COPIED_LABEL_DURATION_MS, resetCopy) : undefined),
    [clock, isCopied, resetCopy],
  );

  return (
    <>
      <LiveRegion className="flex-row flex-wrap gap-2">
        <Button
          label={isCopied ? t('groups.own.copied') : t('groups.own.copy')}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          className="min-w-[48%] grow px-2"
          onPress={copy.mutate}
        />
        {sharing.shareText === null ? null : (
          <Button
            label={t('groups.own.share')}
            icon={Share2}
            className="min-w-[48%] grow px-2"
            onPress={share.mutate}
          />
        )}
      </LiveRegion>
      {copy.isError || share.isError ? <Notice message={t('groups.own.sharingFailed')} /> : null}
    </>
  );
}
