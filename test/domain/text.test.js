import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html } from '../../domain/html.js';
import { actionSchemas } from '../../domain/schemas/leaks.js';
import { foldText } from '../../domain/text.js';

test('folding drops case, accents and extra spaces', () => {
  assert.equal(foldText('  ÉCOLE   Łódź\nStraße '), 'ecole lodz strasse');
  assert.equal(foldText('ΟΔΟΣ'), foldText('οδός'));
  assert.equal(foldText('漏水'), '漏水');
});

test('html escapes every value but nested html', () => {
  const items = ['<b>', '"&\''].map((text) => html`<i>${text}</i>`);
  assert.equal(String(html`${items}${null}${false}${0}`), '<i>&lt;b&gt;</i><i>&quot;&amp;&#39;</i>0');
});

test('labor hours are read as people type them', () => {
  const read = (typed) => actionSchemas.repair.shape.labor_hours.safeParse(typed).data;
  assert.deepEqual(['1,5', '1.5', ' .5 ', 0, '200'].map(read), [1.5, 1.5, 0.5, 0, 200]);
  for (const typed of ['', '1,5,0', '1e2', '-1', 200.01, null])
    assert.equal(read(typed), undefined, String(typed));
});
