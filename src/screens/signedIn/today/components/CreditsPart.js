import { claimAmount, awaitsCredit } from '@amberline/rules/claims';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import { openClaimsQuery } from '../../../../api/claims';
import useSavedList from '../../../../hooks/data/useSavedList';
import usePane from '../../../../hooks/screen/usePane';
import { dotted } from '../../../../utils/text';
import Part from './Part';

const CreditsPart = () => {
  const pane = usePane();
  const { items = [] } = useSavedList(openClaimsQuery());
  const claims = items.filter(awaitsCredit);
  // A return that was made offline may have no price yet.
  const [priced, unpriced] = partition(claims, 'amount');

  return (
    claims.length > 0 && (
      <Part
        icon="cash-refund"
        tone="good"
        title={`${countOf(claims.length, 'credit')} awaited`}
        detail={dotted(
          priced.length > 0 && `${dollars(claimAmount(priced))} claimed`,
          unpriced.length > 0 && `${unpriced.length} not priced yet`,
        )}
        onPress={() => pane.open('Claims', { segment: 'waiting' })}
      />
    )
  );
};

export default CreditsPart;
