import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { colors } from '../../styles/colors';
import { radius } from '../../styles/layout';
import { fonts } from '../../styles/type';
import { LABEL_SIZES, layOutLabel } from '../labelLayout';

const DPI = 203;

// Lato is wider than the printer's font, and sits on a baseline where that hangs from its top.
const CONDENSED = 0.82;
const BASELINE = 0.78;

const barsPath = ({ x, y, height, module, bars }) =>
  [...bars.matchAll(/1+/g)]
    .map(
      ({ 0: bar, index }) =>
        `M${x + index * module} ${y}v${height}h${bar.length * module}V${y}z`,
    )
    .join('');

const LabelPreview = ({ product, prices }) => {
  const { labelSize } = useSelector(selectSettings);
  const { width, height, texts, barcode } = layOutLabel(product, {
    labelSize,
    dpi: DPI,
    prices,
  });
  const paperWidth = LABEL_SIZES[labelSize].width * DPI;

  return (
    <View
      accessible
      role="img"
      aria-label={`Label preview: ${texts.map(({ text }) => text).join(', ')}`}
      style={[styles.paper, { aspectRatio: paperWidth / height }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${(width - paperWidth) / 2} 0 ${paperWidth} ${height}`}
      >
        {texts.map(({ x, y, height: size, text }) => (
          <Text
            key={`${x},${y}`}
            transform={`translate(${x} ${y + size * BASELINE}) scale(${CONDENSED} 1)`}
            fontFamily={fonts.bold}
            fontSize={size}
            fill={colors.black}
          >
            {text}
          </Text>
        ))}
        <Path d={barsPath(barcode)} fill={colors.black} />
      </Svg>
    </View>
  );
};

export default LabelPreview;

const styles = StyleSheet.create({
  paper: {
    width: 300,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
});
