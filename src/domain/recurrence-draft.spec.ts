import { recurrenceDraftSchema, toRecurrenceDraft } from './recurrence-draft';

const parseValueText = (valueText, isEnabled = true) =>
  recurrenceDraftSchema.safeParse({ isEnabled, valueText, unit: 'days' });

describe('recurrenceDraftSchema', () => {
  it.each([null, { value: 999, unit: 'hours' }])('reads back the draft of %j', (recurrence) => {
    expect(recurrenceDraftSchema.parse(toRecurrenceDraft(recurrence))).toEqual(recurrence);
  });

  it.each([' 12 ', '012', '１２', '١٢', '۱۲'])('reads %j as 12', (valueText) => {
    expect(parseValueText(valueText).data).toEqual({ value: 12, unit: 'days' });
  });

  it.each(['', '0', '1000', '1.5', '-1', '0x10', 'two'])('refuses %j', (valueText) => {
    expect(parseValueText(valueText).error.issues[0].message).toBe(
      'Enter a whole number from 1 to 999',
    );
  });

  it('ignores an invalid number while Repeat is off', () => {
    expect(parseValueText('', false).data).toBeNull();
  });
});
