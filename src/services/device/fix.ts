import type { Fix } from '@/services/location';

/** What expo-location and the browser's Geolocation API have in common. */
interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function toFix({ coords, timestamp }: DevicePosition): Fix {
  // iOS reports an unknown accuracy as -1.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM,
    timestamp: Math.floor(timestamp),
  };
}
