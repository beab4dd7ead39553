import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import type { ComponentProps, ReactElement } from 'react';

import { RadioRow } from '@/components/ui/radio-row';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

interface CountryOptionRowProps extends ComponentProps<typeof RadioRow> {
  /** The country whose ambulance number this option gives. Null gives the fallback number. */
  country: string | null;
  isSaving: boolean;
}

export function CountryOptionRow({
  country,
  isSaving,
  ...row
}: CountryOptionRowProps): ReactElement {
  const number = <Text color="muted">{getAmbulanceNumber(country)}</Text>;
  return <RadioRow trailing={isSaving ? <Spinner /> : number} {...row} />;
}
