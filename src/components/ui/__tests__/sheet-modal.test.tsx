import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SheetModal } from '../sheet-modal';

function renderModal() {
  const onClose = jest.fn();
  render(<SheetModal role="dialog" label="Theme" topOffset={0} onClose={onClose} />);
  return { onClose };
}

it('stays in landscape', () => {
  renderModal();

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

it.each([
  ['Android’s back button', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('closes on %s', (_description, eventName) => {
  const { onClose } = renderModal();

  fireEvent(screen.getByLabelText('Theme'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
