import { expect, it } from 'vitest';
import { buildDateSchema } from '../../src/imports/csv/dates';

const dateCellSchema = buildDateSchema(undefined);

it.each([
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '2027-03-04T23:30:00+01:00',
  '2027-03-04 00:00:00',
  '04.03.2027',
  '4. 3. 27',
  '4 Mar 2027',
  '04-Mar-27',
  'March 4, 2027',
  'Thursday, March 4, 2027',
  '4th March 2027',
  '4. März 2027',
  '4 de marzo de 2027',
  '46450',
])('reads %j as 4 March 2027', cell => {
  expect(dateCellSchema.parse(cell)).toBe('2027-03-04');
});

it.each([
  ['25/03/2027', '2027-03-25'],
  ['3/25/27 12:00 AM', '2027-03-25'],
  ['03/03/2027', '2027-03-03'],
])('reads %j, which has one meaning', (cell, expectedDate) => {
  expect(dateCellSchema.parse(cell)).toBe(expectedDate);
});

it.each([
  ['day_first', '2027-03-04'],
  ['month_first', '2027-04-03'],
])('reads 04/03/2027 in the order %s', (order, expectedDate) => {
  expect(buildDateSchema(order).parse('04/03/2027')).toBe(expectedDate);
});

it('names both meanings of an ambiguous date', () => {
  expect(() => dateCellSchema.parse('04/03/2027')).toThrow(
    '2027-03-04 or 2027-04-03',
  );
});

it.each([
  '31/02/2027',
  '2027-13-01',
  'March 2027',
  '2027',
  '36',
  '3 years',
  '########',
])('refuses %j', cell => {
  expect(() => dateCellSchema.parse(cell)).toThrow('Enter a date');
});
