export const colors = {
  // The bright tones are for shapes. Text and filled buttons take the dark ones, for contrast.
  leaf: '#6A9F35',
  leafDark: '#4A7C1B',
  leafInk: '#3C6614',
  leafPale: '#EAF3DF',
  coral: '#FF6F61',
  coralDark: '#C2412F',
  coralInk: '#AD3524',
  coralPale: '#FFEFEC',
  amber: '#9A6700',
  amberInk: '#7D5300',
  amberPale: '#FFF3D1',
  water: '#2B6CA3',
  sky: '#E4F1F8',
  ink: '#292929',
  muted: '#5C5C64',
  icon: '#4D4D4D',
  white: '#FFFFFF',
  field: '#f6f6f6',
  border: '#E4E4E7',
  card: 'rgba(255, 255, 255, 0.94)',
  header: 'rgba(255, 255, 255, 0.9)',
  veil: 'rgba(255, 255, 255, 0.3)',
  dim: 'rgba(0, 0, 0, 0.25)',
  toast: '#17380F',
};

export const statusColors = {
  ok: colors.leafDark,
  soon: colors.amber,
  now: colors.coralDark,
  unknown: colors.muted,
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { small: 6, card: 10, floating: 12 };
export const fontSize = { caption: 12, small: 14, body: 16, title: 19, figure: 22 };
export const size = { target: 44, floating: 58, appWidth: 480 };

export const shadow = {
  card: '0 1px 5px rgba(20, 40, 10, 0.16)',
  raised: '0 1px 3px rgba(0, 0, 0, 0.24)',
  floating: '0 3px 10px rgba(0, 0, 0, 0.3)',
};
