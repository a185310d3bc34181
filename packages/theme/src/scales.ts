export const serifFamily = 'Source Serif 4';

export const typeScale = {
  label: { size: 12, line: 16 },
  small: { size: 14, line: 19 },
  body: { size: 16, line: 22 },
  name: { size: 18, line: 24 },
  title: { size: 24, line: 30 },
  display: { size: 36, line: 42 },
  placeCard: { size: 64, line: 70 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const cornerRadius = 2;
export const touchTarget = 48;
export const iconStroke = 1.75;
