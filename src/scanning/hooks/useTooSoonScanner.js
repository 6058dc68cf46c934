import { showToast } from '../../utils/toast';
import useSignal from './useSignal';

/** For a draft, tote or batch that has yet to load. Looking the product up would sound as if it had been counted. */
const useTooSoonScanner = () => {
  const signal = useSignal();
  return {
    onCode: () => {
      signal('unknown');
      showToast({
        tone: 'danger',
        title: 'That scan was not used',
        detail: 'Scan it again once this has loaded.',
      });
    },
  };
};

export default useTooSoonScanner;
