import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../utils/toast';

/** Dispatches an edit and answers with its result. If it is refused, says why and answers null. */
const useAttempt = () => {
  const dispatch = useDispatch();
  return useCallback(
    edit => {
      try {
        return dispatch(edit) ?? true;
      } catch (error) {
        showToast({ tone: 'danger', title: error.message });
        return null;
      }
    },
    [dispatch],
  );
};

export default useAttempt;
