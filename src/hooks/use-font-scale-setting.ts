import { useWindowDimensions } from 'react-native';

export function useFontScaleSetting(): number {
  return useWindowDimensions().fontScale;
}
