import { problemOfPack } from '@amberline/rules/receiving';
import { useSelector } from 'react-redux';
import ReturnButton from '../../../../components/claims/ReturnButton';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';

/** Returns a scanned pack, with what the `scan` tells of its lot, its serial and its fault. */
const ReturnPackButton = ({ product, scan, today }) => {
  const openRecalls = useSelector(selectOpenRecalls);
  const pack = scan.readings.length === 1 ? scan.readings[0] : {};
  const problem = problemOfPack({ openRecalls, today }, product.id, pack);
  return (
    <ReturnButton
      label="Return this pack"
      product={product}
      known={{
        lot: pack.lot,
        serial: product.serialized ? pack.serial : null,
        reason: problem?.isUnfit ? problem.reason : null,
      }}
    />
  );
};

export default ReturnPackButton;
