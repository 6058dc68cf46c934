import { claimAmount, isSerialClaimed } from '@amberline/rules/claims';
import { unclaimedOn, spreadOver, whyTooMany } from '@amberline/rules/returns';
import sumBy from 'lodash/sumBy';
import { openClaimsQuery, returnableQuery } from '../../api/claims';
import useList from '../../hooks/data/useList';
import useSavedList from '../../hooks/data/useSavedList';
import useSearchText from '../../hooks/screen/useSearchText';

/**
 * What a return would claim: its `amount` and `invoiceNumbers`, or the `problem` with it. Without an
 * `invoice`, only the server knows, and the answer is null until it has said.
 */
const useReturnQuote = ({ product, invoice, qty, lot, serial }) => {
  const settledLot = useSearchText(lot);
  const returnable = useList(
    invoice ? null : returnableQuery(product.id, { lot: settledLot, serial }),
  );
  const openClaims = useSavedList(openClaimsQuery()).items ?? [];

  if (isSerialClaimed(openClaims, product.id, serial)) {
    return { problem: 'This pack is already claimed.' };
  }
  if (!invoice && !returnable.isFresh) {
    return null;
  }

  const sources = invoice
    ? [{ invoiceNumber: invoice.number, ...unclaimedOn(invoice, product.id) }]
    : returnable.items;
  const parts = spreadOver(sources, qty);
  return {
    problem: whyTooMany(product, qty, sumBy(sources, 'qty')),
    amount: claimAmount(parts),
    invoiceNumbers: parts.map(part => part.invoiceNumber),
  };
};

export default useReturnQuote;
