/** A colour, and the pale ground that it is read on. */
const tone = (ink: string, tint: string) => ({ ink, tint });

const light = {
  page: '#F7F6FD',
  card: '#FFFFFF',
  hairline: '#E3E5F2',
  inputBorder: '#858CA3',
  text: '#111827',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.45)',
  cardShadow: '0 1px 3px rgba(30, 27, 75, 0.08)',
  floatShadow: '0 6px 16px rgba(30, 27, 75, 0.28)',
  neutral: tone('#5B6273', '#EEEFF6'),
  primary: tone('#4A3FD8', '#F0ECFF'),
  amber: tone('#B45309', '#FFFBEB'),
  blue: tone('#1D4ED8', '#EFF6FF'),
  teal: tone('#0E7490', '#ECFEFF'),
  green: tone('#047857', '#ECFDF5'),
  red: tone('#B91C1C', '#FEF2F2'),
  drawing: {
    skyline: '#DAD4FA',
    road: '#C8C0F7',
    sun: '#FFFFFF',
    box: '#4A3FD8',
    cab: '#7C70FF',
    tyre: '#1B1D2E',
  },
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#0B0B12',
  card: '#161829',
  hairline: '#2A2F47',
  inputBorder: '#727996',
  text: '#F2F3F8',
  onPrimary: '#14102E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  floatShadow: '0 6px 16px rgba(0, 0, 0, 0.6)',
  neutral: tone('#A7ADC6', '#23263A'),
  primary: tone('#A79DFF', '#26204A'),
  amber: tone('#FBBF24', '#3A2B0B'),
  blue: tone('#7DB4FB', '#10233D'),
  teal: tone('#5ED4E8', '#0C2B33'),
  green: tone('#34D399', '#0F2E22'),
  red: tone('#F98A8A', '#3A1216'),
  drawing: {
    skyline: '#352D66',
    road: '#433A80',
    sun: '#E4E0FF',
    box: '#7C70FF',
    cab: '#A79DFF',
    tyre: '#0B0B12',
  },
};

export const schemes = { light, dark };

const tones = ['neutral', 'primary', 'amber', 'blue', 'teal', 'green', 'red'] as const;
export type Tone = (typeof tones)[number];

export const forEachTone = <Value>(make: (name: Tone) => Value) =>
  Object.fromEntries(tones.map((name) => [name, make(name)])) as Record<Tone, Value>;
