import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDay, parseDay } from '../src';

const TODAY = '2024-06-15';

describe('a typed date', () => {
  test.each([
    '2024-03-31',
    '2024/3/31',
    '20240331',
    '31/03/2024',
    ' 31 / 3 / 24 ',
    '31.03.2024',
    '31-03-24',
    '31 03 2024',
    '31032024',
    '310324',
    '31/03',
    '31 mars 2024',
    '31 MARS',
    'dimanche 31 mars 2024',
    'le 31\u00a0mars 2024',
    '31 March 2024',
    '31-Mar-24',
    'Sunday the 31st of March, 2024',
    'March 31, 2024',
    'Mar. 31st 2024',
  ])('%s is 31 March 2024', (typed) => {
    expect(parseDay(typed, TODAY)).toEqual({ day: '2024-03-31' });
  });

  test.each([
    ['04/05/2024', '2024-05-04'],
    ['20122024', '2024-12-20'],
    ['1er août 2023', '2023-08-01'],
    ['1ᵉʳ fevr. 98', '1998-02-01'],
    ['3 juil 30', '2030-07-03'],
    ['29/02/2024', '2024-02-29'],
    ['Aujourd’hui', TODAY],
    ['hier', '2024-06-14'],
    ['tomorrow', '2024-06-16'],
  ])('%s is %s', (typed, day) => {
    expect(parseDay(typed, TODAY)).toEqual({ day });
  });

  test.each([
    [' ', 'missing'],
    ['03/31/2024', 'month_first'],
    ['29/02/2023', 'no_such_day'],
    ['31 avril 2024', 'no_such_day'],
    ['0/0/2024', 'no_such_day'],
    ['mars 2024', 'unreadable'],
    ['2024', 'unreadable'],
    ['2024-03', 'unreadable'],
    ['3 jui 2024', 'unreadable'],
    ['31/03/202', 'unreadable'],
    ['1/2/3/4', 'unreadable'],
    ['constructor', 'unreadable'],
  ])('"%s" is refused as %s', (typed, problem) => {
    expect(parseDay(typed, TODAY)).toEqual({ problem });
  });

  test('reads back whatever the app shows, in both languages', () => {
    const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.constantFrom('fr', 'en'), (date, locale) => {
        const day = date.toISOString().slice(0, 10);
        expect(parseDay(formatDay(day, locale), TODAY)).toEqual({ day });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
