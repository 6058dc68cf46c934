import { StyleSheet } from 'react-native';
import { radius } from '../../styles/layout';
import Icon from '../display/Icon';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, fill, ...props }) => (
  <Touchable
    aria-label={label}
    style={[styles.button, { backgroundColor: fill }]}
    {...props}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

export default memoControl(IconButton, 'onPress');

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
