export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Space = keyof typeof space;

export const radius = { badge: 6, control: 12, card: 14, sheet: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

export const maxWidths = { narrow: 460, reading: 760, full: '100%' } as const;
