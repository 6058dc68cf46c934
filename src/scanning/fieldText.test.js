import { createFieldText } from './fieldText';

const keysOf = (field, ...texts) =>
  texts.map(text => field.change(text).keys).join('');

test('keys in the middle of a text are told from it', () => {
  const field = createFieldText();
  field.set('PO-35');

  expect(keysOf(field, 'PO-735', 'PO-7835', 'PO-78935')).toBe('789');
});

test.each([
  ['obeyed', ['4', '45']],
  ['ignored', ['1234', '12345']],
])(
  'the keys after a clear that the device %s are read alone',
  (_name, texts) => {
    const field = createFieldText();
    field.change('123');
    field.set('');

    expect(keysOf(field, ...texts)).toBe('45');
  },
);

test('a deletion has no keys', () => {
  const field = createFieldText();
  field.set('atorv');

  expect(keysOf(field, 'ator', 'ato', 'to', '')).toBe('');
});
