import { expect, it } from 'vitest';
import { daysInputSchema, nameInputSchema } from './item-input';

it.each([
  ['0', 0],
  [' 365 ', 365],
])('reads "%s" as %i days', (text, expectedDays) => {
  expect(daysInputSchema.parse(text)).toBe(expectedDays);
});

it.each(['', '-1', '366', '1.5', '1e2', 'two'])('refuses "%s" as days', (text) => {
  const { error } = daysInputSchema.safeParse(text);

  expect(error.issues[0].message).toBe('Enter a whole number from 0 to 365.');
});

it('collapses the spacing of a name', () => {
  expect(nameInputSchema.parse('  oat \n milk ')).toBe('oat milk');
});

it.each(['   ', 'x'.repeat(61)])('refuses the name "%s"', (text) => {
  expect(nameInputSchema.safeParse(text).success).toBe(false);
});
