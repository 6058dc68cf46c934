import { batchQuery } from '../../../api/labels';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import BatchEditor from './components/BatchEditor';

const BatchScreen = ({ id }) => {
  const query = useQuery(batchQuery(id));
  return query.data ? (
    <BatchEditor batch={query.data} onRefresh={query.refresh} />
  ) : (
    <PendingScreen title="Batch" query={query} />
  );
};

export default BatchScreen;
