import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { restoreSince, selectNewer } from '../../redux/slices/readsSlice';

/** By id, the items that this device has changed or fetched since `listQuery` was last answered. */
const useNewer = (listQuery, itemQuery) => {
  const dispatch = useDispatch();
  const start = itemQuery('').path;
  const stamp = useSelector(state => state.reads[listQuery.path]?.stamp ?? 0);

  useEffect(() => {
    if (stamp > 0) {
      dispatch(restoreSince(start, stamp));
    }
  }, [dispatch, start, stamp]);

  return useSelector(state => selectNewer(state, start, stamp), shallowEqual);
};

export default useNewer;
