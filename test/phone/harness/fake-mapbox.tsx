import { createElement, useEffect } from 'react';

import { system } from './system';

function MapView(props) {
  useEffect(() => void system.mapboxCalls.push('mount'), []);
  return createElement('MapView', props);
}

/** Every component renders as a host component of the same name. */
export const fakeMapbox = {
  async setAccessToken(token: string) {
    // The token takes effect asynchronously.
    await Promise.resolve();
    system.mapboxCalls.push(`setAccessToken(${token})`);
  },
  setTelemetryEnabled: (isEnabled) => system.mapboxCalls.push(`setTelemetryEnabled(${isEnabled})`),
  MapView,
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
};
