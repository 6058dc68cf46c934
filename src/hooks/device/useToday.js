import { todayIn } from '@amberline/rules/calendar';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectStore } from '../../redux/slices/accountSlice';
import useNow from './useNow';

/** The store's date. */
const useToday = () => {
  const { timeZone } = useSelector(selectStore);
  const now = useNow();
  return useMemo(() => todayIn(timeZone, now), [timeZone, now]);
};

export default useToday;
