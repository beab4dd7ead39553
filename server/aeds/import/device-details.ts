import type { Aed } from '@nearhand/domain/contract/incident-views';
import { normalizeFreeText } from '@nearhand/domain/normalize-text';

import { removeContactDetails } from './contact-details';
import { type Fields, toColumnKey, toColumnKeys } from './source-row';

export type DeviceDetails = Pick<Aed, 'name' | 'locationDescription' | 'openingHours'>;

const TEXT_MAX_LENGTH = 300;

// Only these columns are ever read, so a contact column is left out whatever its name.
// Within a list, the first column that has a value counts.
const NAME_KEYS = toColumnKeys(
  `name, nom, nom_site, c_nom, nome, nombre, nazwa, namn, naam, Bezeichnung, denominazione,
   site_name, location_name, Standortname, site, title, facility, Einrichtung, établissement,
   localisation, Standort`,
);
const PLACEMENT_KEYS = toColumnKeys(
  `location_description, Standortbeschreibung, implantation, emplacement,
   c_acc_complt, ubicazione, ubicación, lokalizacja, placering, localisation, Standort,
   description, descrizione, descripción, Beschreibung, place, location`,
);
const HOURS_KEYS = toColumnKeys(
  `opening_hours, hours, opening_times, Öffnungszeiten, Oeffnungszeiten, horaires, orari, orario,
   horario, godziny otwarcia, öppettider, openingstijden, c_disp_h, note disponibilità,
   availability, disponibilità, disponibilité, Verfügbarkeit, accessibilité, conditions d'accès`,
);
/** Street type, street and house number. */
const ADDRESS_PART_KEYS = [
  'toponimo',
  'address, adresse, indirizzo, dirección, adres, adress, addr:street, street, Straße, Strasse',
  'addr:housenumber, house_number, Hausnummer, civico, numéro_adresse',
].map(toColumnKeys);

const ACCESS_KEYS = toColumnKeys(
  `access, access_type, accès, accesso, acceso, Zugang, dostęp, public, public_access, öffentlich`,
);
const NO_ACCESS_VALUES = toColumnKeys(
  `private, privé, privée, privat, privato, privado, prywatny, no, no access, non, nein, nie,
   false`,
);
/** OpenStreetMap's lifecycle prefixes for a device that is no longer there or does not work. */
const OUT_OF_SERVICE_KEYS = toColumnKeys(
  'disused:emergency, abandoned:emergency, removed:emergency, was:emergency',
);

/** Matches what spreadsheets and databases write for a missing value, and bare punctuation. */
const MISSING_VALUE_PATTERN = /^(?:#?n\/?a|nan|null|none|\\N|[^\p{L}\p{N}]*)$/iu;

function cleanText(rawText: string): string | null {
  // The margin keeps a contact detail at the cut whole, so that it is still recognised.
  const singleLine = rawText.slice(0, 2 * TEXT_MAX_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  const text = removeContactDetails(normalizeFreeText(singleLine));
  if (MISSING_VALUE_PATTERN.test(text)) return null;
  if (text.length <= TEXT_MAX_LENGTH) return text;
  return `${text.slice(0, TEXT_MAX_LENGTH - 1).replace(/\p{Cs}$/u, '')}…`;
}

function readText(fields: Fields, keys: string[]): string | null {
  for (const key of keys) {
    const rawText = fields.get(key);
    const text = rawText ? cleanText(rawText) : null;
    if (text !== null) return text;
  }
  return null;
}

function readPlacement(fields: Fields): string | null {
  // OpenStreetMap may give it in one language only, as in `defibrillator:location:pl`.
  const osmKeys = [...fields.keys()].filter((key) => key.startsWith('defibrillatorlocation'));
  return readText(fields, osmKeys.sort()) ?? readText(fields, PLACEMENT_KEYS);
}

function joinTexts(texts: (string | null)[], separator: string): string | null {
  return texts.filter((text) => text !== null).join(separator) || null;
}

/** `nameColumn` is the value of `--name`. */
export function readDeviceDetails(fields: Fields, nameColumn?: string): DeviceDetails {
  const name = readText(fields, nameColumn === undefined ? NAME_KEYS : [toColumnKey(nameColumn)]);
  const addressParts = ADDRESS_PART_KEYS.map((keys) => readText(fields, keys));
  const locationParts = [joinTexts(addressParts, ' '), readPlacement(fields)].filter(
    (part) => part !== name,
  );
  return {
    name,
    locationDescription: joinTexts(locationParts, ', '),
    openingHours: readText(fields, HOURS_KEYS),
  };
}

/** Whether the device is private, closed to everyone or out of service. */
export function isUnavailable(fields: Fields): boolean {
  const hasNoAccess = ACCESS_KEYS.some((key) => {
    const value = fields.get(key);
    return value !== undefined && NO_ACCESS_VALUES.includes(toColumnKey(value));
  });
  return hasNoAccess || OUT_OF_SERVICE_KEYS.some((key) => fields.get(key) === 'defibrillator');
}
