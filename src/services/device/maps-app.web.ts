import { formatDegrees } from '@nearhand/domain/geo';

import type { MapsApp } from '@/services/maps';

export const mapsApp: MapsApp = {
  async openDirections({ lat, lon }) {
    const query = new URLSearchParams({
      api: '1',
      destination: `${formatDegrees(lat)},${formatDegrees(lon)}`,
      travelmode: 'walking',
    });
    window.open(`https://www.google.com/maps/dir/?${query}`, '_blank', 'noreferrer');
  },
};
