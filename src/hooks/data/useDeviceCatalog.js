import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deviceCatalog, selectCatalog } from '../../redux/slices/catalogSlice';

/** `read(catalog, argument)` on the device's catalog, again whenever that changes. Undefined while it is empty. */
const useDeviceCatalog = (read, argument) => {
  const dispatch = useDispatch();
  const state = useSelector(selectCatalog);
  return useMemo(
    () =>
      state.progress > 0 && argument
        ? read(dispatch(deviceCatalog()), argument)
        : undefined,
    [dispatch, state, read, argument],
  );
};

export default useDeviceCatalog;
