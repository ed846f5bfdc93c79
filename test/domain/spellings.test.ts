import {
  codeKey,
  dayIn,
  dialString,
  invitationKey,
  isPhone,
  isTimeZone,
  nameKey,
  phraseKey,
  plateKey,
  searchKey,
  shiftDay,
  signInInput,
} from '@haulgate/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('plates', () => {
  test.each([
    ['MH 12 AB 1234', 'mh-12-ab-1234'],
    ['MH12AB1234', 'M.H. 12/AB 1234'],
    ['DL1AB123', 'DL01AB0123'],
    ['京A 12345', '京a·12345'],
    ['А123ВС 77', 'а 123 вс77'],
    ['MH १२ AB १२३४', 'MH12AB1234'],
  ])('%s is %s', (one, other) => expect(plateKey(one)).toBe(plateKey(other)));

  test.each([
    ['京A 12345', '沪A 12345'],
    ['MÜ AB 12', 'MU AB 12'],
    ['XY1AB123', 'XY01AB0123'],
    ['DL1AB123', 'DL1AB1230'],
  ])('%s is not %s', (one, other) => expect(plateKey(one)).not.toBe(plateKey(other)));

  test('an Indian plate has one key, however it is spaced, cased or padded', () => {
    const plates = fc.tuple(
      fc.constantFrom('MH', 'DL', 'KA'),
      fc.integer({ min: 1, max: 99 }).map(String),
      fc.stringMatching(/^[A-Z]{1,3}$/),
      fc.integer({ min: 1, max: 9999 }).map(String),
    );
    fc.assert(
      fc.property(plates, fc.constantFrom('', ' ', '-', '. '), (parts, gap) => {
        const [state, district, series, serial] = parts;
        const padded = state + district.padStart(2, '0') + series + serial.padStart(4, '0');
        expect(plateKey(parts.join(gap).toLowerCase())).toBe(padded);
        expect(plateKey(padded)).toBe(padded);
      }),
    );
  });
});

test('licences and vendor names ignore case and spacing', () => {
  expect(codeKey('mh12 2019 0001234')).toBe(codeKey('MH-12 20190001234'));
  expect(nameKey(' Sample  Road lines')).toBe(nameKey('SAMPLE ROADLINES'));
});

test('places fold case and spaces, and only a search folds accents', () => {
  expect(phraseKey('  navi\u00a0 MUMBAI ')).toBe('navi mumbai');
  expect(phraseKey('Gießen')).toBe(phraseKey('GIESSEN'));
  expect(phraseKey('São Paulo')).not.toBe(phraseKey('Sao Paulo'));
  expect(['São Paulo', 'Łódź', 'İzmir', 'पुणे'].map(searchKey)).toEqual([
    'sao paulo',
    'lodz',
    'izmir',
    'पुणे',
  ]);
});

test.each([
  ['+91 98765-43210', '+919876543210'],
  ['(020) 555 0100', '0205550100'],
  ['\u202a+44 (0) 20 7946 0000\u202c', '+442079460000'],
  ['1234567', '1234567'],
  ['123456789012345', '123456789012345'],
])('the phone %s dials %s', (typed, dialled) => {
  expect([isPhone(typed), dialString(typed)]).toEqual([true, dialled]);
});

test.each(['123456', '1234567890123456', 'call me', '98765+43210'])('%s is no phone', (typed) => {
  expect(isPhone(typed)).toBe(false);
});

test('an email is trimmed and folded', () => {
  expect(signInInput.parse({ email: ' Gate@Works.Example ', password: 'x' }).email).toBe(
    'gate@works.example',
  );
});

test('an invitation code may be retyped loosely, or pasted as its link', () => {
  expect(invitationKey('ab1o cdl2')).toBe('AB10CD12');
  expect(invitationKey('https://gate.example/invite#AB10-CD12')).toBe('AB10CD12');
});

test('days follow the zone that is asked for', () => {
  const moment = new Date('2027-01-07T18:30:00Z');
  expect(dayIn('Asia/Kolkata', moment)).toBe('2027-01-08');
  expect(dayIn('America/Los_Angeles', moment)).toBe('2027-01-07');
  expect(shiftDay('2028-02-28', 1)).toBe('2028-02-29');
});

test('a time zone is a place or UTC, never an abbreviation', () => {
  expect(['Asia/Kolkata', 'UTC', 'IST', 'BST', 'Mars/Base'].filter(isTimeZone)).toEqual([
    'Asia/Kolkata',
    'UTC',
  ]);
});
