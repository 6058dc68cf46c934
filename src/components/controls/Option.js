import { View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

/** One of several, as a radio button. */
const Option = ({ label, detail, isChosen, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isChosen}
    onPress={onPress}
    style={layout.row}
  >
    <Icon
      name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
      color={isChosen ? colors.orangeText : colors.secondary}
    />
    <View style={layout.fill}>
      <Text>{label}</Text>
      {detail && <Text variant="detail">{detail}</Text>}
    </View>
  </Touchable>
);

export default Option;
