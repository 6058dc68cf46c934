import { useSelector } from 'react-redux';
import { batchQuery } from '../../../../api/labels';
import Badge from '../../../../components/display/Badge';
import useSaved from '../../../../hooks/data/useSaved';
import { selectPrintProgress } from '../../../../redux/slices/printJobsSlice';

/** Marks a batch that this device has printed part of. */
const ProgressBadge = ({ id }) => {
  const hasJob = useSelector(state => id in state.printJobs);
  useSaved(hasJob ? batchQuery(id) : null);
  const { isBegun, done, total } = useSelector(state =>
    selectPrintProgress(state, id),
  );
  return (
    isBegun && <Badge tone="warning" label={`${done} of ${total} printed`} />
  );
};

export default ProgressBadge;
