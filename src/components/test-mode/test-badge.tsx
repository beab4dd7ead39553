import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function TestBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.testBadge')} tone="test" icon={FlaskConical} />;
}
