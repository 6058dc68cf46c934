import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toExpected } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import useServices from '../device/useServices';

/** Dispatches an edit and answers with its result. If it is refused, says why and answers null. */
const useAttempt = () => {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  return useCallback(
    edit => {
      try {
        return dispatch(edit) ?? true;
      } catch (error) {
        showToast({
          tone: 'danger',
          title: toExpected(error, reportError).message,
        });
        return null;
      }
    },
    [dispatch, reportError],
  );
};

export default useAttempt;
