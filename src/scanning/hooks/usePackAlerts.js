import { useStore } from 'react-redux';
import { selectToday } from '../../redux/slices/accountSlice';
import { selectOpenRecalls } from '../../redux/slices/copiesSlice';
import { packAlerts } from '../packWarnings';

/** Answers with a function that gives a product's alerts for these readings, as things stand at that moment. */
const usePackAlerts = () => {
  const store = useStore();
  return (product, readings) => {
    const state = store.getState();
    return packAlerts(
      { openRecalls: selectOpenRecalls(state), today: selectToday(state) },
      product.id,
      readings,
    );
  };
};

export default usePackAlerts;
