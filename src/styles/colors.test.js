import { hex as contrast } from 'wcag-contrast';
import { colors, tones } from './colors';

const {
  ink,
  secondary,
  orangeText,
  danger,
  white,
  ground,
  tint,
  orange,
  line,
} = colors;

const TEXT_ON_GROUND = [
  ...[ink, secondary, orangeText, danger].flatMap(text =>
    [white, ground, tint].map(fill => [text, fill]),
  ),
  ...Object.values(tones).map(({ text, fill }) => [text, fill]),
  [ink, orange],
  [white, danger],
  [line, ink],
];

test.each(TEXT_ON_GROUND)('%s on %s has 4.5:1 contrast', (text, fill) => {
  expect(contrast(text, fill)).toBeGreaterThanOrEqual(4.5);
});
