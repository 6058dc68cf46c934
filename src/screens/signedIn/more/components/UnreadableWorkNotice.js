import { countOf } from '@amberline/rules/words';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import { selectUnreadableWork } from '../../../../redux/slices/storageSlice';
import { forgetUnreadableWork } from '../../../../redux/thunks/opening';

const UnreadableWorkNotice = () => {
  const dispatch = useDispatch();
  const lost = useSelector(selectUnreadableWork).map(({ noun, count }) =>
    countOf(count, noun),
  );
  return (
    lost.length > 0 && (
      <Notice
        tone="danger"
        title={`${lost.join(' and ')} could not be read`}
        detail="This device's storage was damaged. Check your latest drafts, totes and batches, and redo what is missing."
        action={{
          label: 'Got it',
          onPress: () => dispatch(forgetUnreadableWork()),
        }}
      />
    )
  );
};

export default UnreadableWorkNotice;
