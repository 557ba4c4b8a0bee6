import assert from 'node:assert/strict';
import { test } from 'node:test';
import { between, secret, text, typed } from '../../domain/schemas/fields.js';

test('text that cannot fit is refused without being normalized', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  const accents = `a${'\u0301\u0316'.repeat(1000)}`;
  for (const field of [text(200), secret()])
    assert.equal(field.safeParse(accents).error.issues[0].message, 'At most 200 characters');
  assert.equal(normalize.mock.callCount(), 0);
});

test('text that fits only once it is normalized is taken', () => {
  for (const letter of ['ệ', '한', 'ᾂ'])
    assert.equal(text(200).parse(letter.repeat(200).normalize('NFD')), letter.repeat(200));
});

test('a typed number may have a comma or a bare point, and a long run of digits is no number', () => {
  const hours = typed(between(0, 200));
  assert.deepEqual(
    ['1,5', '2.', '.5', ' 12 '].map((value) => hours.parse(value)),
    [1.5, 2, 0.5, 12],
  );
  assert.equal(hours.safeParse(`${'1'.repeat(250_000)}x`).success, false);
});
