/** The cover of the book, which is the same by day and by night. */
const brandColors = {
  cover: '#0A523C',
  coverRule: '#17654C',
  onCover: '#FBF5E4',
  paperRule: '#E4D7B2',
  gold: '#F0B53C',
};

export const lightColors = {
  ...brandColors,
  ground: '#F5F6F3',
  surface: '#FFFFFF',
  sunken: '#E8EBE6',
  line: '#E0E4DF',
  outline: '#858F89',
  text: '#15201B',
  muted: '#56625B',
  accent: '#0B6B4D',
  onAccent: '#FFFFFF',
  accentSoft: '#DCEFE6',
  accentMid: '#5FA388',
  info: '#17499B',
  infoSoft: '#E0EAFB',
  warning: '#7A4D00',
  warningSoft: '#FCEFCF',
  danger: '#B0261C',
  dangerSoft: '#FCE6E3',
  inverse: '#1D2823',
  onInverse: '#F5F6F3',
  accentOnInverse: '#86E0BA',
  scrim: '#0A100D80',
  shadow: '#0A100D33',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...brandColors,
  ground: '#0F1412',
  surface: '#19201D',
  sunken: '#262F2B',
  line: '#2B3530',
  outline: '#69766F',
  text: '#EAF0EC',
  muted: '#A3B0A9',
  accent: '#5FD0A2',
  onAccent: '#05261A',
  accentSoft: '#16382B',
  accentMid: '#357D61',
  info: '#A5C4FA',
  infoSoft: '#1A2C4B',
  warning: '#F1C56B',
  warningSoft: '#3A2D10',
  danger: '#FFA69D',
  dangerSoft: '#451C18',
  inverse: '#E4EBE7',
  onInverse: '#15201B',
  accentOnInverse: '#0A6146',
  scrim: '#000000A6',
  shadow: '#00000066',
};

/** The colours that text and icons may take. */
export type Ink = Extract<
  keyof Colors,
  'text' | 'muted' | 'accent' | 'info' | 'warning' | 'danger' | `on${string}` | 'accentOnInverse'
>;

/** What a badge or a banner means, as an ink on its own fill. */
export const tones = {
  neutral: { ink: 'muted', fill: 'sunken' },
  success: { ink: 'accent', fill: 'accentSoft' },
  info: { ink: 'info', fill: 'infoSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} as const satisfies Record<string, { ink: Ink; fill: keyof Colors }>;

export type Tone = keyof typeof tones;
