export const colors = {
  orange: '#F7941E',
  orangeLight: '#FFB45E',
  orangeText: '#A84B00',
  tint: '#FEEFDD',
  ink: '#2B2B2B',
  secondary: '#666666',
  fieldBorder: '#8F8F8F',
  line: '#E3E3E3',
  skeleton: '#ECECEC',
  ground: '#F6F6F6',
  white: '#FFFFFF',
  black: '#000000',
  danger: '#B3261E',
  scrim: 'rgba(43, 43, 43, 0.5)',
};

/** The text colour, fill and icon of each kind of message. */
export const tones = {
  neutral: { text: '#555555', fill: '#ECECEC', icon: 'information-outline' },
  accent: {
    text: colors.orangeText,
    fill: colors.tint,
    icon: 'information-outline',
  },
  info: { text: '#1A5A96', fill: '#E3F0FC', icon: 'information-outline' },
  good: { text: '#1B6B35', fill: '#E3F4E7', icon: 'check-circle' },
  warning: { text: '#7A5200', fill: '#FFF3CD', icon: 'alert' },
  danger: { text: colors.danger, fill: '#FDE7E5', icon: 'alert-circle' },
};
