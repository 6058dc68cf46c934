import useProductSearch from '../../../hooks/data/useProductSearch';
import useBackPress from '../../../hooks/device/useBackPress';
import ResultList from './ResultList';

/** Every package of one of the names that `text` finds. */
const AllPackages = ({ text, name, onClose, ...props }) => {
  const search = useProductSearch(text, name);
  useBackPress(true, onClose);
  return <ResultList search={search} {...props} onCloseName={onClose} />;
};

export default AllPackages;
