import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatNumber, parseDecimal } from './numbers.js';
import { holds } from './testing/holds.js';

test('a typed number reads the same with a comma or a point', () => {
  holds(fc.nat(99_999), (hundredths) => {
    const value = hundredths / 100;
    for (const text of [`${value}`, ` ${value} `.replace('.', ',')]) assert.deepEqual(parseDecimal(text), { value });
  });
});

test('blank is no number, and a half-typed one is read as far as it goes', () => {
  assert.deepEqual(
    [' ', '62,', ',5', '0.125'].map((text) => parseDecimal(text).value),
    [null, 62, 0.5, 0.125],
  );
});

test('what could be two numbers, or is none, is refused with its reason', () => {
  for (const text of ['1,500', '12.345']) assert.deepEqual(parseDecimal(text), { reason: 'ambiguousNumber' });
  for (const text of ['1,2.5', '-5', '1e3', '.', '6 0']) assert.deepEqual(parseDecimal(text), { reason: 'notANumber' });
});

test('figures are rounded, and grouped in thousands', () => {
  assert.deepEqual(
    [0, 999, 999.96, 12345.67, -1234567].map((value) => formatNumber(value)),
    ['0', '999', '1,000', '12,345.7', '-1,234,567'],
  );
});
