import { formatDate } from '@amberline/rules/calendar';
import { invoiceTitle, numberIn } from '@amberline/rules/invoices';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import SummaryCard from '../../../components/display/SummaryCard';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import SearchField from '../../../components/fields/SearchField';
import Footer from '../../../components/frame/Footer';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import useSearchText from '../../../hooks/screen/useSearchText';
import useTask from '../../../hooks/tasks/useTask';
import { shareInvoicesCsv } from '../../../redux/thunks/invoices';
import { dotted } from '../../../utils/text';
import PeriodChooser from './components/PeriodChooser';
import useInvoices from './components/useInvoices';

const renderInvoice = invoice => (
  <SummaryCard
    screen="Invoice"
    id={invoice.id}
    title={invoiceTitle(invoice)}
    amount={dollars(invoice.total)}
    detail={dotted(
      formatDate(invoice.date),
      invoice.itemCount > 0 && countOf(invoice.itemCount, 'item'),
    )}
  />
);

const PeriodTotal = ({ filter, count, total }) => {
  const dispatch = useDispatch();
  const share = useTask(() => dispatch(shareInvoicesCsv(filter)));
  return (
    <>
      <ErrorNotice error={share.error} />
      <Footer
        caption={`Total, ${countOf(count, 'invoice')}`}
        figure={dollars(total)}
      >
        <Button
          kind="outline"
          label="Share CSV"
          icon="share-variant"
          isBusy={share.isBusy}
          onPress={share.run}
        />
      </Footer>
    </>
  );
};

const InvoicesScreen = () => {
  const [typed, setTyped] = useBrowsing('invoiceNumber');
  const [range, setRange] = useBrowsing('invoiceRange');
  const filter = { ...range, number: numberIn(useSearchText(typed)) };
  const list = useInvoices(filter);

  return (
    <Screen title="Invoices">
      <Toolbar>
        <SearchField
          label="Invoice number"
          value={typed}
          onChangeText={setTyped}
        />
        <PeriodChooser value={range} onChange={setRange} />
      </Toolbar>
      <List
        list={list}
        renderItem={renderInvoice}
        header={
          list.isPartial && (
            <Notice
              icon="cloud-off-outline"
              title="Only recent and opened invoices were searched"
              detail={list.error.message}
            />
          )
        }
        empty={{
          icon: 'receipt-text-outline',
          title: 'No invoices',
          message: Object.values(filter).some(Boolean)
            ? 'Try other dates, or part of the number.'
            : 'An invoice shows here when an order ships.',
        }}
      />
      {list.data?.count > 0 && (
        <PeriodTotal
          key={JSON.stringify(filter)}
          filter={filter}
          count={list.data.count}
          total={list.data.total}
        />
      )}
    </Screen>
  );
};

export default InvoicesScreen;
