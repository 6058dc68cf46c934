import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { draftsQuery } from '../../api/orders';
import useList from '../../hooks/data/useList';
import useTask from '../../hooks/tasks/useTask';
import { selectActiveDraft } from '../../redux/slices/copiesSlice';
import { selectActiveQty } from '../../redux/slices/draftSelectors';
import { chooseDraft, switchDraft } from '../../redux/thunks/drafts';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import { dotted } from '../../utils/text';
import { formatMoment } from '../../utils/time';
import Option from '../controls/Option';
import Touchable from '../controls/Touchable';
import Text from '../display/Text';
import ErrorNotice from '../feedback/ErrorNotice';
import Sheet from '../sheets/Sheet';

const DraftSheet = ({ activeId, onClose }) => {
  const dispatch = useDispatch();
  const drafts = useList(draftsQuery());
  const choice = useTask(async action => {
    await dispatch(action);
    onClose();
  });

  return (
    <Sheet title="Add to which order?" onClose={onClose}>
      <ErrorNotice error={choice.error} />
      <Option
        label="A new order"
        isChosen={!activeId}
        onPress={() => choice.run(chooseDraft(null))}
      />
      {drafts.items?.map(({ id, name, lines, lineCount, createdAt }) => (
        <Option
          key={id}
          label={name}
          detail={dotted(
            countOf(lines?.length ?? lineCount, 'line'),
            formatMoment(createdAt),
          )}
          isChosen={id === activeId}
          onPress={() => choice.run(switchDraft(id))}
        />
      ))}
    </Sheet>
  );
};

/** Says which draft an "Add" goes to and how many of the product it has, and switches drafts. */
const DraftChooser = ({ productId }) => {
  const draft = useSelector(selectActiveDraft);
  const [isChoosing, setIsChoosing] = useState(false);
  const qty = useSelector(state => selectActiveQty(state, productId));

  return (
    <>
      <Touchable onPress={() => setIsChoosing(true)} style={styles.chooser}>
        <Text variant="detail" style={layout.fill}>
          {dotted(
            `Adds to ${draft?.name ?? 'a new order'}`,
            qty > 0 && `${qty} on it now`,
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
