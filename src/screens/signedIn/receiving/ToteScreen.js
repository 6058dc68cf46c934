import { useSelector } from 'react-redux';
import { openRecallsQuery } from '../../../api/articles';
import { toteQuery } from '../../../api/receiving';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import { selectCount } from '../../../redux/slices/countsSlice';
import ReceivedTote from './components/ReceivedTote';
import ToteCounter from './components/ToteCounter';
import useToteFinder from './components/useToteFinder';

const ToteScreen = ({ id }) => {
  const { shipments, ...finder } = useToteFinder();
  const query = useQuery(toteQuery(id));
  // Each scan is checked against these, so they are brought up to date first.
  useQuery(openRecallsQuery());
  const hasCount = useSelector(state => Boolean(selectCount(state, id)));
  const tote = shipments.totes.find(listed => listed.id === id) ?? query.data;

  if (!tote) {
    return <PendingScreen title="Tote" query={query} />;
  }
  // A count in hand is never taken away, even if another tablet has finished the tote.
  return tote.status === 'received' && !hasCount ? (
    <ReceivedTote tote={tote} scanner={finder} onRefresh={query.refresh} />
  ) : (
    <ToteCounter tote={tote} allTotes={shipments.totes} hasCount={hasCount} />
  );
};

export default ToteScreen;
