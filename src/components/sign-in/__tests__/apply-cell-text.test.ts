import { applyCellText } from '../apply-cell-text';

it.each(['123456', '123 456', ' 123-456\n', '١٢٣٤٥٦', '\u200E123456', 'Your code: 123456'])(
  'reads the pasted text %j as a complete code',
  (text) => {
    expect(applyCellText('', 0, text)).toBe('123456');
  },
);

it('replaces the code with one that is pasted after the digit in a cell', () => {
  expect(applyCellText('999', 2, '9123456')).toBe('123456');
});

it('appends a digit that is typed into the next cell', () => {
  expect(applyCellText('12', 2, '3')).toBe('123');
});

it('keeps both digits when a second one arrives before the focus has moved', () => {
  expect(applyCellText('123', 2, '34')).toBe('1234');
});

it('leaves no gap when a later cell is typed into', () => {
  expect(applyCellText('1', 4, '2')).toBe('12');
});

it('clears the cells after a corrected one', () => {
  expect(applyCellText('123456', 1, '9')).toBe('19');
});

it('ignores a letter', () => {
  expect(applyCellText('123', 1, 'x')).toBe('123');
});
