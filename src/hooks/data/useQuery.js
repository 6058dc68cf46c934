import { useSelector } from 'react-redux';
import { selectData } from '../../redux/slices/readsSlice';
import useFetch from './useFetch';

/** `{ data, error, isFresh, refresh }`. Data is undefined until known, and null if it is gone. */
const useQuery = query => {
  const data = useSelector(state =>
    query ? selectData(state, query) : undefined,
  );
  return { data, ...useFetch(query, 1) };
};

export default useQuery;
