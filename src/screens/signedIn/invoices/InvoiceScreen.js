import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { ScrollView, StyleSheet, View } from 'react-native';
import { invoiceQuery } from '../../../api/invoices';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import BilledLine, {
  BILLED_COLUMNS,
} from '../../../components/documents/BilledLine';
import Lines from '../../../components/documents/Lines';
import LinesBar from '../../../components/documents/LinesBar';
import { BY_NAME, BY_TOTAL } from '../../../components/documents/sorts';
import useLines from '../../../components/documents/useLines';
import Footer from '../../../components/frame/Footer';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import BuyAgainButton from '../../../components/orders/BuyAgainButton';
import ClaimNotice from '../../../components/totes/ClaimNotice';
import ToteLink from '../../../components/totes/ToteLink';
import useQuery from '../../../hooks/data/useQuery';
import usePane from '../../../hooks/screen/usePane';
import useAddLabels from '../../../hooks/tasks/useAddLabels';
import { layout, space } from '../../../styles/layout';

const SORTS = { 'As invoiced': lines => lines, ...BY_NAME, ...BY_TOTAL };

const Invoice = ({ invoice, onRefresh }) => {
  const { id, number, date, orderId, lines, totes, claims, total, itemCount } =
    invoice;
  const pane = usePane();
  const addLabels = useAddLabels();
  const view = useLines(lines, { sorts: SORTS, keyOf: line => line.lineNo });

  return (
    <Screen title={`Invoice ${number}`} subtitle={formatDate(date)}>
      <LinesBar view={view} />
      <Lines
        view={view}
        columns={BILLED_COLUMNS}
        onRefresh={onRefresh}
        renderLine={line => <BilledLine line={line} qty={line.qtyShipped} />}
        header={
          <Card>
            {claims.map(claim => (
              <ClaimNotice key={claim.id} claim={claim} />
            ))}
            <ScrollView horizontal contentContainerStyle={styles.totes}>
              {totes.map(tote => (
                <View key={tote.id} style={styles.tote}>
                  <ToteLink tote={tote} />
                </View>
              ))}
            </ScrollView>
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

const InvoiceScreen = ({ id }) => {
  const query = useQuery(invoiceQuery(id));
  return query.data ? (
    <Invoice invoice={query.data} onRefresh={query.refresh} />
  ) : (
    <PendingScreen title="Invoice" query={query} />
  );
};

export default InvoiceScreen;

const styles = StyleSheet.create({
  totes: { gap: space.sm },
  tote: { width: 250 },
});
