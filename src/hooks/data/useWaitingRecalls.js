import { awaitsAcknowledgement } from '@amberline/rules/recalls';
import { useSelector } from 'react-redux';
import { articleQuery, openRecallsQuery } from '../../api/articles';
import { selectOpenRecalls } from '../../redux/thunks/recalls';
import useNewer from './useNewer';

/** How many recalls affect the store and are still to be acknowledged. */
const useWaitingRecalls = () => {
  const newer = useNewer(openRecallsQuery(), articleQuery);
  return useSelector(selectOpenRecalls).filter(recall =>
    awaitsAcknowledgement(newer[recall.id] ?? recall),
  ).length;
};

export default useWaitingRecalls;
