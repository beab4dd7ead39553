import { ALERT_RADIUS_KM } from '@nearhand/domain/limits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { describeError } from '@/lib/i18n/describe-error';

import { RowNotice } from './row-notice';
import { useAlertRadius } from './use-alert-radius';

export function RadiusRow({ savedRadiusKm }: { savedRadiusKm: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { radiusKm, saveError, saveRadius } = useAlertRadius(savedRadiusKm);
  const radiusText = formatDistance(radiusKm * 1000);
  useAnnouncement(radiusKm === savedRadiusKm ? undefined : radiusText);

  return (
    <>
      <Row
        icon={Radar}
        label={t('settings.radius.label')}
        description={t('settings.radius.description')}
      />
      <View className="flex-row items-center gap-3 px-3 pb-3">
        <IconButton
          variant="filled"
          icon={Minus}
          label={t('settings.radius.decrease')}
          isDisabled={radiusKm <= ALERT_RADIUS_KM.min}
          onPress={() => saveRadius(radiusKm - 1)}
        />
        <Text variant="figure" align="center" aria-live="polite" className="flex-1">
          {radiusText}
        </Text>
        <IconButton
          variant="filled"
          icon={Plus}
          label={t('settings.radius.increase')}
          isDisabled={radiusKm >= ALERT_RADIUS_KM.max}
          onPress={() => saveRadius(radiusKm + 1)}
        />
      </View>
      {saveError ? (
        <RowNotice title={t('settings.radius.saveFailed')} message={describeError(t, saveError)} />
      ) : null}
    </>
  );
}
