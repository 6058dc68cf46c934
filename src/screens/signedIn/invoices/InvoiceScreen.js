import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import { invoiceQuery } from '../../../api/invoices';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import Text from '../../../components/display/Text';
import Footer from '../../../components/frame/Footer';
import List from '../../../components/frame/List';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import BuyAgainButton from '../../../components/orders/BuyAgainButton';
import BilledLine from '../../../components/products/BilledLine';
import ClaimNotice from '../../../components/totes/ClaimNotice';
import ToteLink from '../../../components/totes/ToteLink';
import useQuery from '../../../hooks/data/useQuery';
import usePane from '../../../hooks/screen/usePane';
import useAddLabels from '../../../hooks/tasks/useAddLabels';
import { layout } from '../../../styles/layout';

const InvoiceScreen = ({ id }) => {
  const pane = usePane();
  const addLabels = useAddLabels();
  const query = useQuery(invoiceQuery(id));
  if (!query.data) {
    return <PendingScreen title="Invoice" query={query} />;
  }

  const { number, date, orderId, lines, totes, claims, total, itemCount } =
    query.data;
  return (
    <Screen title="Invoice">
      <List
        list={{ items: lines, refresh: query.refresh }}
        keyOf={line => String(line.lineNo)}
        renderItem={line => <BilledLine line={line} qty={line.qtyShipped} />}
        header={
          <Card>
            <View>
              <Text variant="heading">{`Invoice ${number}`}</Text>
              <Text variant="detail">{formatDate(date)}</Text>
            </View>
            {claims.map(claim => (
              <ClaimNotice key={claim.id} claim={claim} />
            ))}
            {totes.map(tote => (
              <ToteLink key={tote.id} tote={tote} />
            ))}
            <View style={layout.wrap}>
              <BuyAgainButton
                items={lines.map(({ product, qtyShipped }) => ({
                  product,
                  qty: qtyShipped,
                }))}
                kind="outline"
                isSmall
              />
              <Button
                kind="outline"
                isSmall
                label="Label everything"
                onPress={() => addLabels(lines.map(line => line.product))}
              />
              {orderId && (
                <Button
                  kind="outline"
                  isSmall
                  label="View order"
                  onPress={() => pane.open('Order', { id: orderId })}
                />
              )}
            </View>
          </Card>
        }
      />
      <Footer
        caption={`Total, ${countOf(itemCount, 'item')}`}
        figure={dollars(total)}
      >
        <Button
          label="View PDF"
          icon="file-document-outline"
          onPress={() => pane.open('InvoicePdf', { id, number })}
        />
      </Footer>
    </Screen>
  );
};

export default InvoiceScreen;
