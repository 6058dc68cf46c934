import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { orderQuery } from '../../api/orders';
import useQuery from '../../hooks/data/useQuery';
import { selectIdsInDoubt } from '../../redux/slices/submitsSlice';
import { endDoubt } from '../../redux/thunks/submit';
import { toastOutcome } from './toastOutcome';

const STILL_A_DRAFT =
  'The wholesaler still has it as a draft. Submit it again.';

const SubmitInDoubt = ({ id }) => {
  const dispatch = useDispatch();
  const { data: order, isFresh } = useQuery(orderQuery(id));

  useEffect(() => {
    if (order === null) {
      dispatch(endDoubt(id));
    } else if (order && order.status !== 'draft') {
      dispatch(endDoubt(id));
      toastOutcome(order, { submitted: order });
    } else if (isFresh) {
      dispatch(endDoubt(id, STILL_A_DRAFT));
      toastOutcome(order, { failure: STILL_A_DRAFT });
    }
  }, [dispatch, id, order, isFresh]);

  return null;
};

/** Keeps asking about each order whose submit got no answer, whichever screen is open, and says what became of it. */
const SubmitsInDoubt = () =>
  useSelector(selectIdsInDoubt, shallowEqual).map(id => (
    <SubmitInDoubt key={id} id={id} />
  ));

export default SubmitsInDoubt;
