import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/colors';

/** An amber vial whose label is a barcode. */
const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Rect width={64} height={64} rx={15} fill={colors.orange} />
    <Rect x={17} y={11} width={30} height={9} rx={2.5} fill={colors.ink} />
    <Path
      d="M20 22h24v26a5 5 0 0 1-5 5H25a5 5 0 0 1-5-5z"
      fill={colors.white}
    />
    <Path
      d="M25 30h2v15h-2zm4 0h4v15h-4zm6 0h1.5v15H35zm3 0h1.5v15H38z"
      fill={colors.ink}
    />
  </Svg>
);

export default Logo;
