import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme/colors';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
  /** Mirrors the icon in a right-to-left layout. For arrows and chevrons. */
  isDirectional?: boolean;
}

/** Always decorative: the text or the label of the control beside it carries the meaning. */
export function Icon({
  as: Glyph,
  color = 'content',
  size = 24,
  isDirectional = false,
}: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const isMirrored = isDirectional && direction === 'rtl';
  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : null}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
