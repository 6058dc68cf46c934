import { useSelector } from 'react-redux';
import { selectData } from '../../redux/slices/copiesSlice';
import useFetch from './useFetch';
import useSaved from './useSaved';

/** `data`, and what useFetch answers. Data is undefined until known, and null if it is gone. */
const useQuery = query => {
  const data = useSelector(state => selectData(state, query));
  return { data, ...useFetch(query, useSaved(query)) };
};

export default useQuery;
