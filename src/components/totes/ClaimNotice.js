import { dollars } from '@amberline/rules/money';
import { statusLabel } from '../../utils/text';
import Notice from '../feedback/Notice';
import { describeLosses } from './claimWords';

const OUTCOMES = {
  open: {
    tone: 'warning',
    icon: 'clock-outline',
    words: 'is waiting for the wholesaler',
  },
  unsent: {
    tone: 'warning',
    icon: 'cloud-upload-outline',
    words: 'is not sent yet',
  },
  credited: { tone: 'good', words: 'was credited' },
  declined: { tone: 'danger', words: 'was declined' },
};

const ClaimNotice = ({ claim, isUnsent }) => {
  if (claim.status === 'open' && claim.amount === '0.00') {
    return (
      <Notice
        title="Nothing is claimed any more"
        detail="The wholesaler has corrected the invoice."
      />
    );
  }
  const { words, ...look } = OUTCOMES[isUnsent ? 'unsent' : claim.status] ?? {
    words: `is marked “${statusLabel(claim.status)}”`,
  };
  return (
    <Notice
      {...look}
      title={`A claim for ${dollars(claim.amount)} ${words}`}
      detail={describeLosses(claim.lines)}
    />
  );
};

export default ClaimNotice;
