import { formatDegrees } from '@nearhand/domain/geo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { MapsApp } from '@/services/maps';

export const mapsApp: MapsApp = {
  async openDirections({ lat, lon }) {
    const destination = `${formatDegrees(lat)},${formatDegrees(lon)}`;
    if (Platform.OS === 'ios') {
      await openURL(`https://maps.apple.com/?daddr=${destination}&dirflg=w`);
      return;
    }
    try {
      await openURL(`google.navigation:q=${destination}&mode=w`);
    } catch {
      // Without Google Maps, any maps app handles `geo:`, which has no travel mode.
      await openURL(`geo:${destination}?q=${destination}`);
    }
  },
};
