const sharedColors = {
  accent: '#00BB77',
  onAccent: '#06281B',
  outgoingBubble: '#7C44D1',
  onOutgoingBubble: '#FFFFFF',
  outgoingReadTick: '#7DFFC4',
  /** Behind a quote or a link card inside an outgoing bubble. */
  outgoingInset: '#6336A7',
  white: '#FFFFFF',
  black: '#000000',
  dangerFill: '#C53030',
  /** Behind transparent images, so that both black and white content stay legible. */
  mediaBackdrop: '#C4C7CD',
  /** Behind white text and controls on a photo. */
  mediaOverlay: 'rgba(0, 0, 0, 0.64)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

const lightColors = {
  ...sharedColors,
  page: '#FFFFFF',
  text: '#2C3E50',
  secondaryText: '#60646C',
  accentText: '#007A4D',
  incomingBubble: '#E9EAEC',
  incomingInset: '#DCDDE0',
  highlight: '#F0F0F3',
  hairline: '#E6E8EB',
  popup: '#FFFFFF',
  link: '#1D4ED8',
  danger: '#C53030',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  page: '#0D0D0D',
  text: '#EEF7F7',
  secondaryText: '#B0B4BA',
  accentText: '#00BB77',
  incomingBubble: '#323235',
  incomingInset: '#252528',
  highlight: '#212225',
  hairline: '#2D2D2D',
  popup: '#1A1A1A',
  link: '#7FB0FF',
  danger: '#F56565',
};

export const THEMES = { light: { colors: lightColors }, dark: { colors: darkColors } };
export type ColorName = keyof typeof lightColors;

export const AVATAR_COLORS = ['#007A4D', '#7C44D1', '#B45309', '#C53030', '#BE185D', '#0F766E', '#083B7D'];

export const FONTS = {
  heading: 'Gantari-Regular',
  headingStrong: 'Gantari-SemiBold',
  body: 'AstaSans-Regular',
  bodyStrong: 'AstaSans-SemiBold',
} as const;
