import { isReceived } from '@amberline/rules/receiving';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { toteQuery } from '../../api/receiving';
import usePane from '../../hooks/screen/usePane';
import { selectData } from '../../redux/slices/copiesSlice';
import { selectCount } from '../../redux/slices/countsSlice';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Touchable from '../controls/Touchable';
import Badge from '../display/Badge';
import Icon from '../display/Icon';
import StatusBadge from '../display/StatusBadge';
import Text from '../display/Text';
import { CONTROLLED, REFRIGERATED } from './handling';

const TONES = {
  in_progress: 'warning',
  not_sent_yet: 'warning',
  received: 'good',
};

// The device may know more of the tote than the invoice or the list that names it.
const selectStatus = (state, { id, status }) => {
  const own = selectData(state, toteQuery(id));
  if (own?.isUnsent) {
    return 'not_sent_yet';
  }
  if (selectCount(state, id)) {
    return 'in_progress';
  }
  return own && isReceived(own) ? own.status : status;
};

const ToteLink = ({ tote, detail }) => {
  const pane = usePane();
  const { id, barcode, hasRefrigerated, hasControlled } = tote;
  const status = useSelector(state => selectStatus(state, tote));
  const isOpen = pane.openRoute?.params?.id === id;
  return (
    <Touchable
      aria-selected={isOpen}
      onPress={() => pane.open('Tote', { id })}
      style={[styles.link, isOpen && styles.open]}
    >
      <Icon name="package-variant-closed" color={colors.orangeText} />
      <View style={layout.fill}>
        <View style={styles.title}>
          <Text variant="label">{barcode}</Text>
          <StatusBadge status={status} tones={TONES} />
        </View>
        {detail && <Text variant="detail">{detail}</Text>}
        {(hasRefrigerated || hasControlled) && (
          <View style={styles.handling}>
            {hasRefrigerated && <Badge {...REFRIGERATED} />}
            {hasControlled && <Badge {...CONTROLLED} />}
          </View>
        )}
      </View>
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
  title: { ...layout.spread, rowGap: 0 },
  handling: { ...layout.wrap, gap: space.xs, marginTop: space.xs },
  open: { backgroundColor: colors.tint },
});
