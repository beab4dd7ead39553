import { Link } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useRuntime } from '@/hooks/use-runtime';

/** Names of works and licences, which are not translated. */
const ATTRIBUTIONS = [
  { subject: 'borders', text: 'country-coder © country-coder contributors · ISC License' },
  { subject: 'countryNames', text: 'Unicode CLDR © Unicode, Inc. · Unicode License v3' },
  {
    subject: 'phoneNumbers',
    text: 'libphonenumber-js © @catamphetamine · MIT License\nlibphonenumber © Google · Apache License 2.0',
  },
  { subject: 'font', text: 'Inter © The Inter Project Authors · SIL Open Font License 1.1' },
  { subject: 'icons', text: 'Lucide © Lucide Icons and Contributors · ISC License' },
] as const;

export function Credits(): ReactElement {
  const { t } = useTranslation();
  const hasTileMap = useRuntime().services.TileMap !== null;
  return (
    <RowGroup title={t('about.credits.title')}>
      <Row label={t('about.credits.numbers.title')} description={t('about.credits.numbers.text')} />
      <Row
        label={t('about.credits.firstAid.title')}
        description={t('about.credits.firstAid.text')}
      />
      <Row
        label={t('about.credits.translations.title')}
        description={t('about.credits.translations.text')}
      />
      {hasTileMap ? (
        <Row
          label={t('about.credits.map')}
          description="© Mapbox · © OpenStreetMap contributors (ODbL)"
        />
      ) : null}
      {/* DB-IP's licence requires this link. */}
      <Link
        href="https://db-ip.com"
        target="_blank"
        rel="noreferrer"
        className="active:opacity-70"
        asChild
      >
        <Pressable>
          <Row
            label={t('about.credits.ipCountry')}
            description="IP Geolocation by DB-IP · CC BY 4.0"
            trailing={<Icon as={ExternalLink} color="muted" size={20} isDirectional />}
          />
        </Pressable>
      </Link>
      {ATTRIBUTIONS.map(({ subject, text }) => (
        <Row key={subject} label={t(`about.credits.${subject}`)} description={text} />
      ))}
    </RowGroup>
  );
}
