import { MAX_QTY } from '@amberline/rules/limits';
import { recallOfPack } from '@amberline/rules/recalls';
import { countOf } from '@amberline/rules/words';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { openClaimsQuery, recallClaimsQuery } from '../../../../api/claims';
import ClaimLink from '../../../../components/claims/ClaimLink';
import ReturnSheet from '../../../../components/claims/ReturnSheet';
import Notice from '../../../../components/feedback/Notice';
import useList from '../../../../hooks/data/useList';
import useSavedList from '../../../../hooks/data/useSavedList';
import CandidatesSheet from '../../../../scanning/components/CandidatesSheet';

/** The lot, if there is only one that the store's packs can be of. */
const onlyLotOf = ({ receivedLots, lotNumbers, checkAllLots }, product) => {
  const received = receivedLots.filter(
    ({ productId }) => productId === product.id,
  );
  const lots =
    received.length > 0 ? uniq(received.map(({ lot }) => lot)) : lotNumbers;
  return lots.length === 1 && !checkAllLots ? lots[0] : null;
};

/** The store's claims for what a recall may cover since it was published, and their number of packs. */
const useClaimsOf = recall => {
  const { items } = useList(recallClaimsQuery());
  // These are on the device even if it has never asked for the others.
  const open = useSavedList(openClaimsQuery()).items;
  const isOfRecall = ({ reason, productId, lot }) =>
    reason === 'recalled' && recallOfPack([recall], productId, lot);

  const claims = unionBy(items, open, 'id').filter(
    ({ createdAt, lines }) =>
      createdAt >= recall.publishedAt && lines.some(isOfRecall),
  );
  const lines = claims.flatMap(claim => claim.lines.filter(isOfRecall));
  return { claims, claimedQty: sumBy(lines, 'qty') };
};

/** The way from packs that were found to their credit. */
const RecallReturns = ({ recall, products }) => {
  const { claims, claimedQty } = useClaimsOf(recall);
  // The products still in question. Of several, the user chooses one.
  const [choices, setChoices] = useState([]);
  const close = () => setChoices([]);
  const unclaimedQty = recall.acknowledgement.qtyFound - claimedQty;

  return (
    <>
      {unclaimedQty > 0 && products.length > 0 && (
        <Notice
          tone="accent"
          icon="cash-refund"
          title={`${countOf(unclaimedQty, 'pack')} found and not yet claimed`}
          action={{
            label: 'Return for credit',
            kind: 'main',
            onPress: () => setChoices(products),
          }}
        />
      )}
      {claims.map(claim => (
        <ClaimLink key={claim.id} claim={claim} />
      ))}
      {choices.length > 1 && (
        <CandidatesSheet
          products={choices}
          message="The recall covers more than one. Check the NDC on the package."
          onPick={product => setChoices([product])}
          onClose={close}
        />
      )}
      {choices.length === 1 && (
        <ReturnSheet
          product={choices[0]}
          known={{
            qty: Math.min(unclaimedQty, MAX_QTY),
            reason: 'recalled',
            lot: onlyLotOf(recall, choices[0]),
          }}
          onClose={close}
        />
      )}
    </>
  );
};

export default RecallReturns;
