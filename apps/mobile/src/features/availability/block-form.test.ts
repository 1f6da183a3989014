import { NOW } from '@centrespot/domain/test/builders';
import { createBlockFormValues, validateBlockForm, type BlockFormValues } from './block-form';

function validateValues(values: Partial<BlockFormValues>) {
  return validateBlockForm(
    { ...createBlockFormValues('2030-03-11'), ...values },
    'Europe/London',
    NOW,
  );
}

test('fields that the form hides have no effect', () => {
  const result = validateValues({
    kind: 'day',
    rangeEndDate: '2030-03-01',
    weekdays: [],
    endTime: '',
  });

  expect(result).toMatchObject({
    value: { endDate: '2030-03-11', weekdays: null, startTime: null },
  });
});

test('a range without a last day lasts until further notice', () => {
  expect(validateValues({ kind: 'range', rangeEndDate: '' })).toMatchObject({
    value: { endDate: null },
  });
});

test('a last day before the first is reported on the visible field', () => {
  expect(validateValues({ kind: 'weekly', weeklyEndDate: '2030-03-10' })).toMatchObject({
    fields: { weeklyEndDate: { key: 'endBeforeStart' } },
  });
});

test('empty hours are refused instead of blocking the whole day', () => {
  expect(validateValues({ isAllDay: false, startTime: '', endTime: '' })).toMatchObject({
    fields: { startTime: { key: 'required' } },
  });
});
