const regular = 'Lato-Regular';
const bold = 'Lato-Bold';
const black = 'Lato-Black';

export const fonts = { regular, bold, black };

export const type = {
  display: { fontFamily: black, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
};

/** Text follows the system's font size up to twice its own, which is what WCAG asks for. */
export const MAX_FONT_SCALE = 2;
