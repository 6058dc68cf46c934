import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { batchQuery } from '../../../api/labels';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import { chooseBatch, repriceBatch } from '../../../redux/thunks/batches';
import useTooSoonScanner from '../../../scanning/hooks/useTooSoonScanner';
import BatchEditor from './components/BatchEditor';
import DeletedBatch from './components/DeletedBatch';

const BatchScreen = ({ id }) => {
  const dispatch = useDispatch();
  const query = useQuery(batchQuery(id));
  const tooSoon = useTooSoonScanner();

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseBatch(id));
    }, [dispatch, id]),
  );

  const showsCost = query.data?.showPrice;
  useEffect(() => {
    if (showsCost) {
      dispatch(repriceBatch(id));
    }
  }, [dispatch, id, showsCost]);

  if (query.data === null) {
    return <DeletedBatch id={id} />;
  }
  return query.data ? (
    <BatchEditor batch={query.data} onRefresh={query.refresh} />
  ) : (
    <PendingScreen title="Batch" query={query} scanner={tooSoon} />
  );
};

export default BatchScreen;
