import { View } from 'react-native';

import type { TileMapProps } from '@/services/maps';

/** A tile map that loads nothing. A test reads `props`, and calls its `onLoad` or `onError`. */
export function createStubMap() {
  const stubMap = {
    /** The props of the latest render. */
    props: null as TileMapProps | null,
    TileMap(props: TileMapProps) {
      stubMap.props = props;
      return <View accessible role="img" aria-label="Stub map" />;
    },
  };
  return stubMap;
}
