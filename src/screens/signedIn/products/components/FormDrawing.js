import { traitsOf, wordsOf } from '@amberline/rules/search/words';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../../styles/colors';

// Each is a white `body` and an orange `accent`, on a grid of 48.
const CARTON = {
  name: 'a package',
  body: 'M10 17l14-7 14 7v15l-14 7-14-7zM24 24v15',
  accent: 'M10 17l14-7 14 7-14 7z',
};

const DRAWINGS = [
  {
    name: 'tablets',
    forms: ['tablet', 'dosepak', 'lozenge'],
    body: 'M7 19a10 10 0 1 0 20 0a10 10 0 1 0-20 0zM12 24l10-10',
    accent: 'M25 32a8 8 0 1 0 16 0a8 8 0 1 0-16 0zM28 30l10 4',
  },
  {
    name: 'a capsule',
    forms: ['capsule'],
    body: 'M19 19l-8 8a7 7 0 0 0 10 10l8-8z',
    accent: 'M19 19l8-8a7 7 0 0 1 10 10l-8 8z',
  },
  {
    name: 'a vial',
    forms: ['vial', 'ampule', 'injection'],
    body: 'M20 14v3l-5 4v17l2 2h14l2-2V21l-5-4v-3z',
    accent: 'M17 9h14v5H17zM15 29h18v9l-2 2H17l-2-2z',
  },
  {
    name: 'a syringe',
    forms: ['syringe', 'pen', 'cartridge'],
    body: 'M20 13h8v22h-8zM24 35v8M24 13V6M20 6h8M16 13h16',
    accent: 'M20 22h8v13h-8z',
  },
  {
    name: 'a small bottle',
    forms: ['drops', 'spray'],
    body: 'M19 20l-4 4v15l2 2h14l2-2V24l-4-4z',
    accent: 'M23 7h2l2 8h2v5H19v-5h2z',
  },
  {
    name: 'an inhaler',
    forms: ['inhaler'],
    body: 'M14 15h13v15h9v10H19l-5-5zM31 30v10',
    accent: 'M16 8h9v7h-9z',
  },
  {
    name: 'a tube',
    forms: ['cream', 'ointment', 'gel'],
    body: 'M14 7h20l-4 27H18zM15 11h18',
    accent: 'M19 34h10v7H19z',
  },
  {
    name: 'a patch',
    forms: ['patch'],
    body: 'M14 10h20l4 4v20l-4 4H14l-4-4V14z',
    accent: 'M17 17h14v14H17z',
  },
  {
    name: 'a bottle',
    forms: [
      'liquid',
      'solution',
      'suspension',
      'syrup',
      'concentrate',
      'lotion',
      'shampoo',
    ],
    body: 'M20 12v3l-7 5v19l2 2h18l2-2V20l-7-5v-3zM19 7h10v5H19z',
    accent: 'M13 25h22v10H13z',
  },
];

const drawingOf = ({ name, description }) => {
  const { forms } = traitsOf(wordsOf(`${name} ${description ?? ''}`));
  return DRAWINGS.find(drawing => drawing.forms.includes(forms[0])) ?? CARTON;
};

/** Stands in for a photo. It is in the app's colours, so that nobody takes it for the pill's own look. */
const FormDrawing = ({ product, style }) => {
  const { name, body, accent } = drawingOf(product);
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing of ${name}`}
      style={[style, styles.ground]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 48 48">
        <G
          stroke={colors.orangeText}
          strokeWidth={1.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={body} fill={colors.white} />
          <Path d={accent} fill={colors.orangeLight} />
        </G>
      </Svg>
    </View>
  );
};

export default FormDrawing;

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.tint },
});
