import {
  isPartlyCredited,
  awaitsCredit,
  describeSettlement,
} from '@amberline/rules/claims';
import { dollars } from '@amberline/rules/money';
import { dotted } from '../../utils/text';
import Notice from '../feedback/Notice';
import { describeLosses } from './claimWords';

const SETTLED_TONES = { credited: 'good', declined: 'danger' };

const describe = claim => {
  const subject = claim.amount
    ? `A claim for ${dollars(claim.amount)}`
    : 'This return';
  if (claim.isUnsent) {
    return {
      tone: 'warning',
      icon: 'cloud-upload-outline',
      title: `${subject} is not sent yet`,
    };
  }
  if (claim.status === 'open') {
    return {
      tone: 'warning',
      icon: 'clock-outline',
      title: `${subject} is waiting for the wholesaler`,
    };
  }
  return {
    tone: isPartlyCredited(claim) ? 'info' : SETTLED_TONES[claim.status],
    title: describeSettlement(claim),
  };
};

/** Where a claim stands. `action` is a Notice's. */
const ClaimNotice = ({ claim, action }) =>
  claim.status === 'open' && !awaitsCredit(claim) ? (
    <Notice
      title="Nothing is claimed any more"
      detail="The wholesaler has corrected the invoice."
    />
  ) : (
    <Notice
      {...describe(claim)}
      detail={dotted(
        describeLosses(claim.lines),
        claim.wholesalerNote && `The wholesaler says: ${claim.wholesalerNote}`,
      )}
      action={action}
    />
  );

export default ClaimNotice;
