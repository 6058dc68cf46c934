import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePane from '../../hooks/screen/usePane';
import { colors } from '../../styles/colors';
import { space } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';

const Header = ({ title, children }) => {
  const { back } = usePane();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.header, { paddingTop }]}>
      {back && <IconButton icon="arrow-left" label="Back" onPress={back} />}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.title, !back && styles.first]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
};

export default Header;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.white,
  },
  title: { flex: 1, marginVertical: space.sm },
  first: { marginLeft: space.md },
});
