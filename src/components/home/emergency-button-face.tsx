import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAlertAppearance } from '@/components/ui/alert-appearance';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { HoldRing } from './hold-ring';

const HALO_WIDTH = 16;
/** The share of the face's diameter that a line of text may take. */
const TEXT_WIDTH_RATIO = 0.84;
/** Inter's average character width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface FaceLineProps {
  text: string;
  diameter: number;
  fontSize: number;
  weight: 'semibold' | 'bold';
  color: 'onTest' | 'onEmergency';
}

/** A circle cannot grow with its text, so the text is sized by the circle, not by the system. */
function FaceLine({ text, diameter, fontSize, ...style }: FaceLineProps): ReactElement {
  const fittingSize = (diameter * TEXT_WIDTH_RATIO) / (text.length * CHARACTER_WIDTH_RATIO);
  const size = Math.max(12, Math.min(fontSize, fittingSize));
  return (
    <Text allowFontScaling={false} align="center" variant="title" size={size} {...style}>
      {text}
    </Text>
  );
}

interface EmergencyButtonFaceProps {
  size: number;
  isTest: boolean;
  holdStartedAt: number | null;
  title: string;
  target: string;
  hint: string;
}

export function EmergencyButtonFace({
  size,
  isTest,
  holdStartedAt,
  title,
  target,
  hint,
}: EmergencyButtonFaceProps): ReactElement {
  const diameter = size - 2 * HALO_WIDTH;
  const { background, content } = getAlertAppearance(isTest);
  const line = { diameter, color: content };
  return (
    <View
      className={`items-center justify-center rounded-full ${isTest ? 'bg-testSurface' : 'bg-emergencySurface'}`}
      style={{ width: size, height: size }}
    >
      {holdStartedAt === null ? null : (
        <HoldRing size={size} color={background} startedAt={holdStartedAt} />
      )}
      <View
        className={`items-center justify-center rounded-full px-3 ${isTest ? 'bg-test' : 'bg-emergency'}`}
        style={{ width: diameter, height: diameter, paddingBottom: diameter * 0.08 }}
      >
        <View style={{ marginBottom: diameter * 0.03 }}>
          <Icon as={isTest ? FlaskConical : PhoneCall} color={line.color} size={diameter * 0.18} />
        </View>
        <FaceLine text={title} fontSize={diameter * 0.135} weight="bold" {...line} />
        <FaceLine text={target} fontSize={diameter * 0.095} weight="semibold" {...line} />
        <FaceLine text={hint} fontSize={diameter * 0.06} weight="semibold" {...line} />
      </View>
    </View>
  );
}
