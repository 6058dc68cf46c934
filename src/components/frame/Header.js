import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePane from '../../hooks/screen/usePane';
import { colors } from '../../styles/colors';
import { space, TARGET } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';

const Header = ({ title, subtitle, children }) => {
  const { back } = usePane();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.header, { paddingTop }]}>
      {back && <IconButton icon="arrow-left" label="Back" onPress={back} />}
      <View style={[styles.titles, !back && styles.first]}>
        <Text
          role="heading"
          variant={subtitle ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
        {subtitle && <Text variant="detail">{subtitle}</Text>}
      </View>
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
  titles: { flex: 1, justifyContent: 'center', minHeight: TARGET },
  first: { marginLeft: space.md },
});
