import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Siren from 'lucide-react-native/icons/siren';

interface AlertAppearance {
  icon: LucideIcon;
  background: 'emergency' | 'test';
  content: 'onEmergency' | 'onTest';
}

/** A real alert is a siren on red, and a test alarm a flask on amber. */
export function getAlertAppearance(isTest: boolean): AlertAppearance {
  return isTest
    ? { icon: FlaskConical, background: 'test', content: 'onTest' }
    : { icon: Siren, background: 'emergency', content: 'onEmergency' };
}
