import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import usePane from '../../hooks/screen/usePane';
import { selectCount } from '../../redux/slices/countsSlice';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import StatusBadge from '../display/StatusBadge';
import Text from '../display/Text';

const TONES = { expected: 'info', in_progress: 'warning', received: 'good' };

const ToteLink = ({ tote: { id, barcode, status }, detail }) => {
  const pane = usePane();
  const isBeingCounted = useSelector(state => Boolean(selectCount(state, id)));
  const isOpen = pane.openRoute?.params?.id === id;
  return (
    <Touchable
      aria-selected={isOpen}
      onPress={() => pane.open('Tote', { id })}
      style={[styles.link, isOpen && styles.open]}
    >
      <Icon name="package-variant-closed" color={colors.orangeText} />
      <View style={layout.fill}>
        <Text variant="label">{barcode}</Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </View>
      <StatusBadge
        status={isBeingCounted ? 'in_progress' : status}
        tones={TONES}
      />
    </Touchable>
  );
};

export default ToteLink;

const styles = StyleSheet.create({
  link: {
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  open: { backgroundColor: colors.tint },
});
