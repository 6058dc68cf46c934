import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { invoicesQuery } from '../../../api/invoices';
import DateField from '../../../components/DateField';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SearchField, {
  SEARCH_DEBOUNCE_MS,
} from '../../../components/SearchField';
import SummaryCard from '../../../components/SummaryCard';
import Toolbar from '../../../components/Toolbar';
import useBrowsing from '../../../hooks/useBrowsing';
import useList from '../../../hooks/useList';
import { layout } from '../../../styles/layout';
import { dotted } from '../../../utils/text';

const renderInvoice = ({ id, number, total, date, itemCount }) => (
  <SummaryCard
    screen="Invoice"
    id={id}
    title={`Invoice ${number}`}
    amount={dollars(total)}
    detail={dotted(formatDate(date), countOf(itemCount, 'item'))}
  />
);

const InvoicesScreen = () => {
  const [typed, setTyped] = useBrowsing('invoiceNumber');
  const [{ from, to }, setRange] = useBrowsing('invoiceRange');
  const [number] = useDebounce(typed.trim(), SEARCH_DEBOUNCE_MS);

  return (
    <Screen title="Invoices">
      <Toolbar>
        <SearchField
          label="Invoice number"
          value={typed}
          onChangeText={setTyped}
        />
        <View style={layout.row}>
          <DateField
            label="From"
            value={from}
            onChange={date =>
              setRange({ from: date, to: to < date ? date : to })
            }
          />
          <DateField
            label="To"
            value={to}
            onChange={date =>
              setRange({ from: from > date ? date : from, to: date })
            }
          />
          {(from || to) && (
            <IconButton
              icon="close"
              label="Clear dates"
              onPress={() => setRange({ from: null, to: null })}
            />
          )}
        </View>
      </Toolbar>
      <List
        list={useList(invoicesQuery({ from, to, number }))}
        renderItem={renderInvoice}
        empty={{
          icon: 'receipt-text-outline',
          title: 'No invoices',
          message:
            number || from || to
              ? 'Try other dates, or part of the number.'
              : 'An invoice shows here when an order ships.',
        }}
      />
    </Screen>
  );
};

export default InvoicesScreen;
