export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = { tile: 36, target: 44, input: 48, button: 52, header: 56 } as const;

/** From this width the tabs become a rail. */
export const railFrom = 900;

export const readableColumn = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const motionMs = 200;

export const sheetRise = 160;
