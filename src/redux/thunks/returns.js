import pick from 'lodash/pick';
import { v7 as uuid } from 'uuid';
import { selectUser, checkRole } from '../slices/accountSlice';
import { queueChange } from './changes';

/** Claims credit for `packs`: their `qty`, `reason`, `lot` and `serial`. `invoice` and `amount` are given if they are known. */
export const returnPacks =
  ({ product, invoice, amount = null, note, ...packs }) =>
  (dispatch, getState) => {
    checkRole(getState(), 'returner');
    const id = uuid();
    const claim = {
      id,
      status: 'open',
      amount,
      note,
      createdAt: new Date().toISOString(),
      claimedBy: selectUser(getState()).displayName,
      invoiceId: invoice?.id,
      invoiceNumber: invoice?.number,
      lines: [
        {
          ...pick(product, 'name', 'ndc', 'size', 'packQty'),
          ...packs,
          productId: product.id,
          amount,
        },
      ],
    };
    dispatch(queueChange('returnPacks', { id, name: product.name, claim }));
    return claim;
  };
