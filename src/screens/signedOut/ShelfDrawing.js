import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/colors';

const Bottle = ({ x, width, height, fill }) => (
  <G transform={`translate(${x} ${150 - height})`}>
    <Rect x={5} width={width - 10} height={13} rx={3} fill={colors.ink} />
    <Rect y={15} width={width} height={height - 15} rx={8} fill={fill} />
    <Rect
      x={7}
      y={height * 0.42}
      width={width - 14}
      height={height * 0.38}
      rx={3}
      fill={colors.tint}
    />
    <Rect
      x={12}
      y={height * 0.42 + 6}
      width={width - 24}
      height={4}
      rx={2}
      fill={colors.orangeText}
    />
    <Rect
      x={12}
      y={height * 0.42 + 14}
      width={width / 2 - 10}
      height={3}
      rx={1.5}
      fill={colors.orangeLight}
    />
  </G>
);

/** Stock bottles and a delivery tote on a shelf. */
const ShelfDrawing = () => (
  <Svg width={320} height={160} viewBox="0 0 320 160" aria-hidden>
    <Bottle x={18} width={42} height={72} fill={colors.orangeText} />
    <Bottle x={68} width={58} height={118} fill={colors.white} />
    <Bottle x={134} width={40} height={86} fill={colors.orangeText} />
    <Rect x={204} y={42} width={36} height={40} rx={4} fill={colors.white} />
    <Path d="M219 50h6v6h6v6h-6v6h-6v-6h-6v-6h6z" fill={colors.orange} />
    <Rect x={246} y={54} width={40} height={28} rx={4} fill={colors.tint} />
    <Path d="M189 84h112l-8 66h-96z" fill={colors.ink} />
    <Rect x={184} y={75} width={122} height={13} rx={4} fill={colors.ink} />
    <Rect x={216} y={101} width={58} height={34} rx={4} fill={colors.white} />
    <Path
      d="M223 107h3v22h-3zm6 0h5v22h-5zm8 0h2v22h-2zm5 0h4v22h-4zm8 0h2v22h-2zm5 0h6v22h-6zm9 0h3v22h-3z"
      fill={colors.ink}
    />
    <Rect y={150} width={320} height={8} rx={4} fill={colors.white} />
  </Svg>
);

export default ShelfDrawing;
