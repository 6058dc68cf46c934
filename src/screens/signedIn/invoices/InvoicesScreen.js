import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import { invoicesQuery } from '../../../api/invoices';
import IconButton from '../../../components/controls/IconButton';
import SummaryCard from '../../../components/display/SummaryCard';
import DateField from '../../../components/fields/DateField';
import SearchField from '../../../components/fields/SearchField';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import useList from '../../../hooks/data/useList';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import useSearchText from '../../../hooks/screen/useSearchText';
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
  const number = useSearchText(typed);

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
