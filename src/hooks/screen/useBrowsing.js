import { useDispatch, useSelector } from 'react-redux';
import { browsed } from '../../redux/slices/browsingSlice';

/** Like useState, for a list's search or segment. */
const useBrowsing = key => {
  const dispatch = useDispatch();
  return [
    useSelector(state => state.browsing[key]),
    value => dispatch(browsed({ [key]: value })),
  ];
};

export default useBrowsing;
