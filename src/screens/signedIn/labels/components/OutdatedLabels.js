import { countOf } from '@amberline/rules/words';
import Notice from '../../../../components/feedback/Notice';

const OutdatedLabels = ({ count }) =>
  count > 0 && (
    <Notice
      tone="warning"
      title={`${countOf(count, 'label')} came out before a price was changed`}
      detail="Printing makes new ones, so throw the old away."
    />
  );

export default OutdatedLabels;
