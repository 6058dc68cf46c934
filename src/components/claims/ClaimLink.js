import usePane from '../../hooks/screen/usePane';
import ClaimNotice from './ClaimNotice';

/** Where a claim stands, and the way to its lines. */
const ClaimLink = ({ claim }) => {
  const pane = usePane();
  const open = () => pane.open('Claim', { id: claim.id });
  return (
    <ClaimNotice
      claim={claim}
      action={{ label: 'View claim', onPress: open }}
    />
  );
};

export default ClaimLink;
