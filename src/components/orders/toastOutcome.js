import { dollars } from '@amberline/rules/money';
import { showToast } from '../../utils/toast';

/** Says how an order's submit went. The outcome is what `submitDraft` answers. */
export const toastOutcome = ({ name }, { submitted, isOvertaken, failure }) => {
  if (submitted) {
    showToast({
      title: 'Order submitted',
      detail: `${submitted.name}, ${dollars(submitted.total)}`,
    });
  } else if (isOvertaken) {
    showToast({
      tone: 'warning',
      title: `${name} had already been submitted`,
      detail: 'It is not as you were shown it, so look it over.',
    });
  } else if (failure) {
    showToast({
      tone: 'danger',
      title: `${name} was not submitted`,
      detail: failure,
    });
  }
};
