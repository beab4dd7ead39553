/// <reference types="expo/types/metro-require" />
import type { ReactElement } from 'react';

import { AppRoot } from '@/components/shell/app-root';

import { overlay, runtime } from './dev-runtime';
import { StandInOverlay } from './stand-in-overlay';

const routes = require.context('../../src/app', true, /\.tsx$/, 'sync');

export function DevApp(): ReactElement {
  return (
    <>
      <AppRoot runtime={runtime} routes={routes} />
      <StandInOverlay overlay={overlay} />
    </>
  );
}
