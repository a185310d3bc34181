const light = {
  paper: '#FBF7EE',
  sheet: '#FFFDF8',
  wash: '#F2EADA',
  ink: '#261A1A',
  faded: '#6A5A55',
  rule: '#DDD1BD',
  edge: '#8F7F72',
  accent: '#7A1626',
  onAccent: '#FFFDF8',
  good: '#23603F',
  caution: '#825200',
  danger: '#B02A12',
};

export type Palette = typeof light;

const dark: Palette = {
  paper: '#171213',
  sheet: '#211A1B',
  wash: '#2D2324',
  ink: '#F4ECDD',
  faded: '#B5A79D',
  rule: '#3B2F2F',
  edge: '#85756E',
  accent: '#EDA3A8',
  onAccent: '#2A0A10',
  good: '#8FCFA5',
  caution: '#E5B866',
  danger: '#FF9C85',
};

export const palettes = { light, dark };

/** For telling groups apart on a floor plan. They are mid-tones, which show on both grounds. */
export const keyColours = [
  '#C2453D',
  '#2F7FB8',
  '#3E8E4F',
  '#B98100',
  '#8A5FBF',
  '#12929A',
  '#D0619B',
  '#D9691E',
  '#5B68D6',
  '#7F8A1C',
];
