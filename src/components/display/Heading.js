import { StyleSheet } from 'react-native';
import { space } from '../../styles/layout';
import Text from './Text';

const Heading = ({ children }) => (
  <Text role="heading" variant="heading" style={styles.heading}>
    {children}
  </Text>
);

export default Heading;

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
});
