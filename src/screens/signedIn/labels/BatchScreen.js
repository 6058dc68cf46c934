import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { batchQuery } from '../../../api/labels';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import { chooseBatch } from '../../../redux/thunks/batches';
import BatchEditor from './components/BatchEditor';
import DeletedBatch from './components/DeletedBatch';

const BatchScreen = ({ id }) => {
  const dispatch = useDispatch();
  const query = useQuery(batchQuery(id));

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseBatch(id));
    }, [dispatch, id]),
  );

  if (query.data === null) {
    return <DeletedBatch id={id} />;
  }
  return query.data ? (
    <BatchEditor batch={query.data} onRefresh={query.refresh} />
  ) : (
    <PendingScreen title="Batch" query={query} />
  );
};

export default BatchScreen;
