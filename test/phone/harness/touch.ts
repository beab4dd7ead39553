import { act } from '@testing-library/react-native';

import { system } from './system';

const ELEMENT_SIZE = 200;

/**
 * Touches `element` one point inside its right edge. Responder events, unlike `fireEvent.press`,
 * run React Native's own rules for a finger that drifts.
 */
export async function startTouch(element) {
  const handlers = element.props;
  const target = { measure: (callback) => callback(0, 0, ELEMENT_SIZE, ELEMENT_SIZE, 0, 0) };
  let pageX = ELEMENT_SIZE - 1;

  function dispatchEvent(handlerName: string) {
    const nativeEvent = { pageX, pageY: ELEMENT_SIZE / 2 };
    return act(async () => {
      // Pressable times a press with Date.now, and delays the press-out of a very short one.
      const now = jest.spyOn(Date, 'now').mockImplementation(system.appProcess.clock.now);
      handlers[handlerName]({ nativeEvent, target, currentTarget: target, persist() {} });
      now.mockRestore();
    });
  }

  await dispatchEvent('onResponderGrant');
  return {
    moveBy(distance: number) {
      pageX += distance;
      return dispatchEvent('onResponderMove');
    },
    release: () => dispatchEvent('onResponderRelease'),
  };
}
