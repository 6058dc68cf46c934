import { countOf } from '@amberline/rules/words';
import { useDispatch } from 'react-redux';
import { draftsQuery } from '../../api/orders';
import useList from '../../hooks/data/useList';
import useTask from '../../hooks/tasks/useTask';
import { chooseDraft, switchDraft } from '../../redux/thunks/drafts';
import { dotted } from '../../utils/text';
import { formatMoment } from '../../utils/time';
import Option from '../controls/Option';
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
      <Option
        label="A new order"
        isChosen={!activeId}
        onPress={() => choice.run(chooseDraft(null))}
      />
    </Sheet>
  );
};

export default DraftSheet;
