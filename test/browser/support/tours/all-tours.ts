import { LISTS_TOUR, SETTINGS_TOUR } from './account-tours';
import { ALERT_TOUR, FAILED_ALERT_TOUR, TEST_ALARM_TOUR } from './caller-tours';
import { INTERRUPTIONS_TOUR } from './interruptions-tour';
import { GUIDES_TOUR, SIGN_IN_TOUR } from './signed-out-tours';
import { VOLUNTEER_TOUR } from './volunteer-tour';

export const ALL_TOURS = [
  SIGN_IN_TOUR,
  GUIDES_TOUR,
  ALERT_TOUR,
  TEST_ALARM_TOUR,
  FAILED_ALERT_TOUR,
  VOLUNTEER_TOUR,
  LISTS_TOUR,
  SETTINGS_TOUR,
  INTERRUPTIONS_TOUR,
];
