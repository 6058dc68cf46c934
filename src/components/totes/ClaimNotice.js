import { dollars } from '@amberline/rules/money';
import { statusLabel } from '../../utils/text';
import Notice from '../feedback/Notice';

const OUTCOMES = {
  open: {
    tone: 'warning',
    icon: 'clock-outline',
    words: 'is waiting for the wholesaler',
  },
  credited: { tone: 'good', words: 'was credited' },
  declined: { tone: 'danger', words: 'was declined' },
};

const ClaimNotice = ({ claim }) => {
  const { words, ...look } = OUTCOMES[claim.status] ?? {
    words: `is marked “${statusLabel(claim.status)}”`,
  };
  return (
    <Notice {...look} title={`A claim for ${dollars(claim.amount)} ${words}`} />
  );
};

export default ClaimNotice;
