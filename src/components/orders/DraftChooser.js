import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveDraft } from '../../redux/slices/copiesSlice';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import { dotted } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Text from '../display/Text';
import DraftSheet from './DraftSheet';

/** Says which draft an "Add" goes to and how many of the product it has, and switches drafts. */
const DraftChooser = ({ productId }) => {
  const draft = useSelector(selectActiveDraft);
  const [isChoosing, setIsChoosing] = useState(false);
  const line = draft?.lines.find(each => each.productId === productId);

  return (
    <>
      <Touchable onPress={() => setIsChoosing(true)} style={styles.chooser}>
        <Text variant="detail" style={layout.fill}>
          {dotted(
            `Adds to ${draft?.name ?? 'a new order'}`,
            line && `${line.qty} on it now`,
          )}
        </Text>
        <Text variant="label" color={colors.orangeText}>
          Change
        </Text>
      </Touchable>
      {isChoosing && (
        <DraftSheet activeId={draft?.id} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
};

export default DraftChooser;

const styles = StyleSheet.create({
  chooser: { ...layout.row, width: '100%', marginVertical: -space.sm },
});
