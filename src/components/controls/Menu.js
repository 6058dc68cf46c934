import { StyleSheet, View } from 'react-native';
import usePane from '../../hooks/screen/usePane';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Badge from '../display/Badge';
import Card from '../display/Card';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

const Menu = ({ rows }) => {
  const pane = usePane();
  return (
    <Card style={styles.menu}>
      {rows.map(({ screen, icon, label, alert }) => {
        const isOpen = pane.openRoute?.name === screen;
        return (
          <Touchable
            key={screen}
            aria-selected={isOpen}
            onPress={() => pane.open(screen)}
            style={[styles.row, isOpen && styles.open]}
          >
            <Icon name={icon} color={colors.orangeText} />
            <View style={[layout.fill, layout.spread]}>
              <Text>{label}</Text>
              {alert && <Badge tone="danger" label={alert} />}
            </View>
            <Icon name="chevron-right" color={colors.secondary} />
          </Touchable>
        );
      })}
    </Card>
  );
};

export default Menu;

const styles = StyleSheet.create({
  menu: { gap: 0, padding: 2 },
  row: { ...layout.row, padding: space.md, borderRadius: radius.control },
  open: { backgroundColor: colors.tint },
});
