import { noteInput, qtyInput, problemWith } from '@amberline/rules/inputs';
import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { dollars } from '@amberline/rules/money';
import { RETURN_REASONS, whyNotReturnable } from '@amberline/rules/returns';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useIsCramped from '../../hooks/device/useIsCramped';
import usePane from '../../hooks/screen/usePane';
import useAttempt from '../../hooks/tasks/useAttempt';
import useMissingRole from '../../hooks/tasks/useMissingRole';
import { returnPacks } from '../../redux/thunks/returns';
import { layout } from '../../styles/layout';
import { showToast } from '../../utils/toast';
import Button from '../controls/Button';
import Option from '../controls/Option';
import Stepper from '../controls/Stepper';
import Facts from '../display/Facts';
import Text from '../display/Text';
import Notice from '../feedback/Notice';
import Field from '../fields/Field';
import ProductTitle from '../products/ProductTitle';
import ConfirmSheet from '../sheets/ConfirmSheet';
import QuantitySheet from '../sheets/QuantitySheet';
import Sheet from '../sheets/Sheet';
import { reasonWords } from './claimWords';
import useReturnQuote from './useReturnQuote';

const describeQuote = quote => {
  if (!quote) {
    return { title: 'It is priced from your invoices when it is sent.' };
  }
  const { problem, amount, invoiceNumbers } = quote;
  return problem
    ? { tone: 'danger', title: problem }
    : {
        tone: 'info',
        icon: 'cash-refund',
        title: `Saving claims ${dollars(amount)}`,
        detail: `On ${invoiceNumbers.length > 1 ? 'invoices' : 'invoice'} ${invoiceNumbers.join(', ')}`,
      };
};

const Reasons = ({ value, onChange }) => {
  const width = useIsCramped() ? '100%' : '50%';
  return (
    <View role="radiogroup" aria-label="Reason">
      <Text variant="label">Choose a reason</Text>
      <View style={styles.reasons}>
        {RETURN_REASONS.map(reason => (
          <View key={reason} style={{ width }}>
            <Option
              label={upperFirst(reasonWords(reason))}
              isChosen={reason === value}
              onPress={() => onChange(reason)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const ReturnForm = ({ product, invoice, known, onClose }) => {
  const attempt = useAttempt();
  const pane = usePane();
  const [qty, setQty] = useState(known.qty ?? 1);
  const [reason, setReason] = useState(known.reason);
  const [lot, setLot] = useState(known.lot ?? '');
  const [note, setNote] = useState('');
  const [question, setQuestion] = useState(null);

  const { serial } = known;
  const quote = useReturnQuote({ product, invoice, qty, lot, serial });
  const noteProblem = problemWith(noteInput, note);
  const hasTyped = note.trim() !== '' || lot !== (known.lot ?? '');

  const save = () => {
    const claim = attempt(
      returnPacks({
        product,
        invoice,
        qty,
        reason,
        lot: lot.trim(),
        serial,
        note: note.trim(),
        amount: quote?.amount,
      }),
    );
    if (claim) {
      onClose();
      showToast({
        title: `Saved a return of ${qty}`,
        detail: `${product.name}. Tap to open it.`,
        onPress: () => pane.openInTab('More', 'Claims'),
      });
    }
  };

  return (
    <>
      <Sheet
        title="Return for credit"
        onClose={hasTyped ? () => setQuestion('discard') : onClose}
        actions={
          <>
            <Notice {...describeQuote(quote)} />
            <Button
              label="Save return"
              disabled={!reason || Boolean(quote?.problem || noteProblem)}
              onPress={save}
            />
          </>
        }
      >
        <View style={layout.wrap}>
          <ProductTitle product={product} />
          {!serial && (
            <Stepper
              name={product.name}
              value={qty}
              input={qtyInput}
              onChange={setQty}
              onType={() => setQuestion('qty')}
            />
          )}
        </View>
        <Reasons value={reason} onChange={setReason} />
        {serial ? (
          <Facts facts={{ Lot: lot, Serial: serial }} />
        ) : (
          <Field
            label="Lot, if you have it"
            isSmall
            autoCapitalize="characters"
            maxLength={MAX_SEARCH_LENGTH}
            value={lot}
            onChangeText={setLot}
          />
        )}
        <Field
          label="Note for the wholesaler"
          isSmall
          value={note}
          onChangeText={setNote}
          error={noteProblem}
        />
      </Sheet>
      {question === 'qty' && (
        <QuantitySheet
          name={product.name}
          input={qtyInput}
          initial={qty}
          onSave={setQty}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'discard' && (
        <ConfirmSheet
          title="Discard this return?"
          message="It has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
};

/**
 * Returns packs of a product, against the `invoice` if one is given. `known` is whichever of their
 * `qty`, `reason`, `lot` and `serial` the screen behind can tell.
 */
const ReturnSheet = ({ product, invoice, known = {}, onClose }) => {
  const missingRole = useMissingRole('returner');
  const refusal = whyNotReturnable(product)?.message ?? missingRole;
  return refusal ? (
    <Sheet
      title="Return for credit"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      <Notice tone="info" title={refusal} />
    </Sheet>
  ) : (
    <ReturnForm
      product={product}
      invoice={invoice}
      known={known}
      onClose={onClose}
    />
  );
};

export default ReturnSheet;

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap' },
});
