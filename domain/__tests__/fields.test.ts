import {
  emailSchema,
  firstNameSchema,
  joinCodeSchema,
  noteSchema,
  signInCodeSchema,
} from '../contract/fields';
import { testNumberSchema } from '../contract/test-number';

const schemas = {
  email: emailSchema,
  firstName: firstNameSchema,
  joinCode: joinCodeSchema,
  note: noteSchema,
  signInCode: signInCodeSchema,
  testNumber: testNumberSchema,
};

it.each([
  ['email', ' Name@Example.org ', 'name@example.org'],
  ['email', "\u200Eo'neil+aid@müller.example", "o'neil+aid@müller.example"],
  ['signInCode', '123 456', '123456'],
  ['signInCode', '١٢٣-٤٥٦', '123456'],
  ['joinCode', 'k7m-2xq', 'K7M2XQ'],
  ['joinCode', ' K7M – 2XQ ', 'K7M2XQ'],
  ['firstName', '  Anna\u00A0 Lena\n', 'Anna Lena'],
  ['firstName', '\u202E<b>Zoë</b>', '<b>Zoë</b>'],
  ['note', '3rd floor\r\nBell 4 ', '3rd floor\nBell 4'],
  ['testNumber', '0049 (0)30 23125 042', '+493023125042'],
  ['testNumber', '\u202A+49 30 23125‑042\u202C', '+493023125042'],
  ['testNumber', '+٤٩ ٣٠ ٢٣١٢٥ ٠٤٢', '+493023125042'],
  ['testNumber', '＋４９ ３０/２３１２５０４２', '+493023125042'],
  ['testNumber', '+४९ ३० २३१२५ ०४२', '+493023125042'],
  ['testNumber', '+1 (202) 555.0142', '+12025550142'],
])('normalises %s %j', (field, input, expected) => {
  expect(schemas[field].parse(input)).toBe(expected);
});

it.each([
  ['email', '  ', 'email_required'],
  ['email', 'name@example', 'email_invalid'],
  ['email', 'a@example.org, b@example.org', 'email_invalid'],
  ['email', 'a@example.org\r\nBcc: b@example.org', 'email_invalid'],
  ['signInCode', '12345', 'sign_in_code_invalid'],
  ['joinCode', 'K7M2X', 'join_code_length'],
  ['joinCode', 'K7M2XO', 'join_code_characters'],
  ['firstName', ' \u200D ', 'first_name_required'],
  ['firstName', 'a'.repeat(31), 'first_name_too_long'],
  ['firstName', 'An\0na', 'text_unprintable'],
  ['note', 'a'.repeat(201), 'note_too_long'],
  ['note', 'Bell \uD800', 'text_unprintable'],
  ['testNumber', '112', 'test_number_emergency'],
  ['testNumber', '000', 'test_number_emergency'],
  ['testNumber', '+49 112', 'test_number_emergency'],
  ['testNumber', '+43 800 133133', 'test_number_emergency'],
  ['testNumber', '+692 625 4142', 'test_number_emergency'],
  ['testNumber', '+235 22 51 42 42', 'test_number_emergency'],
  ['testNumber', '030 23125042', 'test_number_not_international'],
  ['testNumber', '+49 30 23125042 ext. 12', 'test_number_extension'],
  ['testNumber', '+49 30 23125042,112', 'test_number_extension'],
  ['testNumber', '+1 202 555', 'test_number_invalid'],
  ['testNumber', 'call me', 'test_number_invalid'],
  ['testNumber', '', 'test_number_invalid'],
])('rejects %s %j as %s', (field, input, expectedCode) => {
  const { error } = schemas[field].safeParse(input);
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});
