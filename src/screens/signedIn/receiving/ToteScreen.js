import { isReceived } from '@amberline/rules/receiving';
import { useSelector } from 'react-redux';
import { toteQuery } from '../../../api/receiving';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import { selectCount } from '../../../redux/slices/countsSlice';
import useTooSoonScanner from '../../../scanning/hooks/useTooSoonScanner';
import { useContainer } from './components/containerHooks';
import ReceivedTote from './components/ReceivedTote';
import ToteCounter from './components/ToteCounter';
import useToteFinder from './components/useToteFinder';

const ToteScreen = ({ id }) => {
  const { totes: shipped, ...finder } = useToteFinder();
  const query = useQuery(toteQuery(id));
  const tooSoon = useTooSoonScanner();
  const container = useContainer(id, shipped);
  const hasCount = useSelector(state => Boolean(selectCount(state, id)));
  const tote = query.data;

  if (!tote) {
    return <PendingScreen title="Tote" query={query} scanner={tooSoon} />;
  }
  // A count in hand is never taken away, even if another tablet has finished the tote.
  return isReceived(tote) && !hasCount ? (
    <ReceivedTote tote={tote} scanner={finder} onRefresh={query.refresh} />
  ) : (
    <ToteCounter container={container} shipped={shipped} />
  );
};

export default ToteScreen;
