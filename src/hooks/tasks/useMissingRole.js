import { useSelector } from 'react-redux';
import { selectMissingRole } from '../../redux/slices/accountSlice';

const useMissingRole = role =>
  useSelector(state => selectMissingRole(state, role));

export default useMissingRole;
