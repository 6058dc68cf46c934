import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCatalog } from '../../redux/slices/catalogSlice';
import useWorkspace from './useWorkspace';

/** `read(catalog, argument)` on the device's catalog, again whenever that changes. Undefined while it is empty. */
const useDeviceCatalog = (read, argument) => {
  const { catalog } = useWorkspace();
  const state = useSelector(selectCatalog);
  return useMemo(
    () =>
      state.progress > 0 && argument ? read(catalog, argument) : undefined,
    [catalog, state, read, argument],
  );
};

export default useDeviceCatalog;
