import { useSelector } from 'react-redux';
import { toteQuery } from '../../../api/receiving';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import { selectCount } from '../../../redux/slices/countsSlice';
import ReceivedTote from './components/ReceivedTote';
import ToteCounter from './components/ToteCounter';
import useToteFinder from './components/useToteFinder';

const ToteScreen = ({ id }) => {
  const { totes, ...finder } = useToteFinder();
  const query = useQuery(toteQuery(id));

  const hasCount = useSelector(state => Boolean(selectCount(state, id)));
  const tote = query.data;

  if (!tote) {
    return <PendingScreen title="Tote" query={query} />;
  }
  // A count in hand is never taken away, even if another tablet has finished the tote.
  return tote.status === 'received' && !hasCount ? (
    <ReceivedTote tote={tote} scanner={finder} onRefresh={query.refresh} />
  ) : (
    <ToteCounter tote={tote} allTotes={totes} hasCount={hasCount} />
  );
};

export default ToteScreen;
