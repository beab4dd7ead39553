import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** An unknown link leads to the Emergency button, not to an error page. */
export function NotFoundRedirect(): ReactElement {
  return <Redirect href="/" />;
}
