import { formatDate } from '@amberline/rules/calendar';
import { invoiceTitle } from '@amberline/rules/invoices';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { invoiceQuery } from '../../../api/invoices';
import ReturnSheet from '../../../components/claims/ReturnSheet';
import Button from '../../../components/controls/Button';
import Lines from '../../../components/documents/Lines';
import { BY_TOTAL, BY_NAME } from '../../../components/documents/sorts';
import useLines from '../../../components/documents/useLines';
import Footer from '../../../components/frame/Footer';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useQuery from '../../../hooks/data/useQuery';
import usePane from '../../../hooks/screen/usePane';
import { thingsAheadOf, newestItems } from '../../../offline/newest';
import { dotted } from '../../../utils/text';
import InvoiceHeading from './components/InvoiceHeading';
import InvoiceLine, { INVOICE_COLUMNS } from './components/InvoiceLine';

const SORTS = { 'As invoiced': lines => lines, ...BY_NAME, ...BY_TOTAL };

/** The invoice, with the returns that this device has made since it was fetched. */
const useNewestClaims = invoice => {
  const ahead = useSelector(
    state =>
      thingsAheadOf(state, { ...invoiceQuery(invoice.id), kind: 'claim' }),
    shallowEqual,
  );
  return {
    ...invoice,
    claims: newestItems(
      invoice.claims,
      ahead,
      claim => claim.invoiceId === invoice.id,
    ),
  };
};

const Invoice = ({ fetched, onRefresh }) => {
  const invoice = useNewestClaims(fetched);
  const { id, number, date, dueDate, lines, total, itemCount } = invoice;
  const pane = usePane();
  const view = useLines(lines, { sorts: SORTS, keyOf: line => line.lineNo });
  const [returning, setReturning] = useState(null);

  return (
    <Screen
      title={invoiceTitle(invoice)}
      subtitle={dotted(
        formatDate(date),
        dueDate && `Due ${formatDate(dueDate, 'MMM d')}`,
      )}
    >
      <Lines
        view={view}
        columns={INVOICE_COLUMNS}
        onRefresh={onRefresh}
        renderLine={line => <InvoiceLine line={line} onReturn={setReturning} />}
        header={<InvoiceHeading invoice={invoice} />}
      />
      <Footer
        caption={
          itemCount > 0 ? `Total, ${countOf(itemCount, 'item')}` : 'Total'
        }
        figure={dollars(total)}
      >
        <Button
          label="View PDF"
          icon="file-document-outline"
          onPress={() => pane.open('InvoicePdf', { id, number, total })}
        />
      </Footer>
      {returning && (
        <ReturnSheet
          product={returning}
          invoice={invoice}
          onClose={() => setReturning(null)}
        />
      )}
    </Screen>
  );
};

const InvoiceScreen = ({ id }) => {
  const query = useQuery(invoiceQuery(id));
  return query.data ? (
    <Invoice fetched={query.data} onRefresh={query.refresh} />
  ) : (
    <PendingScreen title="Invoice" query={query} />
  );
};

export default InvoiceScreen;
