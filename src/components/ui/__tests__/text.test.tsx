import { render, screen } from '@testing-library/react-native';

import { ThemeContext } from '@/hooks/use-theme';
import { COLORS } from '@/lib/theme/colors';

import { Text } from '../text';

const HYPHENATED_WORD = 'Notruf\u00ADnummer';

function renderText(text, fontScale) {
  render(
    <ThemeContext value={{ colors: COLORS.light, direction: 'ltr', fontScale }}>
      <Text>{text}</Text>
    </ThemeContext>,
  );
}

it('removes soft hyphens at the normal text size', () => {
  renderText(HYPHENATED_WORD, 1);

  expect(screen.getByText('Notrufnummer')).toBeOnTheScreen();
});

it('enables soft hyphens in enlarged text', () => {
  renderText(HYPHENATED_WORD, 2);

  expect(screen.getByText(HYPHENATED_WORD)).toHaveProp('android_hyphenationFrequency', 'normal');
});

it('leaves automatic hyphenation off in text without a soft hyphen', () => {
  renderText('Alexandra', 2);

  expect(screen.getByText('Alexandra')).not.toHaveProp('android_hyphenationFrequency');
});
