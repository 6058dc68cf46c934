import { useDispatch, useSelector } from 'react-redux';
import {
  selectIdsInDoubt,
  selectSubmit,
  submitsChanged,
} from '../../../../redux/slices/submitsSlice';

const IN_DOUBT = {
  tone: 'warning',
  title: "It isn't known yet whether this order went in",
  detail:
    "The wholesaler's answer didn't arrive. The app keeps asking, and will tell you. Don't order it another way meanwhile.",
};

/** Whether the draft `isSending`, and a `notice`'s props if its last submit failed or is in doubt. */
const useSubmitStatus = id => {
  const dispatch = useDispatch();
  const { isSending, failure } =
    useSelector(state => selectSubmit(state, id)) ?? {};
  const isInDoubt = useSelector(state => selectIdsInDoubt(state).includes(id));

  const forget = () => dispatch(submitsChanged({ [id]: undefined }));
  const failed = failure && {
    tone: 'danger',
    title: 'This order was not submitted',
    detail: failure,
    onDismiss: forget,
  };
  return { isSending, notice: isInDoubt ? IN_DOUBT : failed, forget };
};

export default useSubmitStatus;
