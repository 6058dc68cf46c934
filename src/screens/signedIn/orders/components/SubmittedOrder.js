import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { orderQuery } from '../../../../api/orders';
import Card from '../../../../components/display/Card';
import Facts from '../../../../components/display/Facts';
import Text from '../../../../components/display/Text';
import BilledLine, {
  BILLED_COLUMNS,
} from '../../../../components/documents/BilledLine';
import Lines from '../../../../components/documents/Lines';
import LinesBar from '../../../../components/documents/LinesBar';
import { BY_NAME, BY_TOTAL } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import BuyAgainButton from '../../../../components/orders/BuyAgainButton';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import { layout } from '../../../../styles/layout';
import { statusLabel } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';
import OrderProgress from './OrderProgress';

const SORTS = { ...BY_NAME, 'As ordered': lines => lines, ...BY_TOTAL };

const SubmittedOrder = ({ order, scanner, onRefresh }) => {
  const view = useLines(order.lines, { sorts: SORTS });
  return (
    <Screen
      title={order.name}
      subtitle={
        <>
          <Text variant="label">{statusLabel(order.status)}</Text>
          {order.submittedAt && ` · Sent ${formatMoment(order.submittedAt)}`}
        </>
      }
      scanner={scanner}
    >
      <LinesBar view={view} />
      <Lines
        view={view}
        columns={BILLED_COLUMNS}
        onRefresh={onRefresh}
        renderLine={line => <BilledLine line={line} qty={line.qty} />}
        header={
          <>
            <SetAsideNotice query={orderQuery(order.id)} />
            <Card style={layout.stack}>
              {order.status === 'cancelled' ? (
                <Notice
                  tone="danger"
                  title="The wholesaler cancelled this order. Contact them to find out why."
                />
              ) : (
                <OrderProgress status={order.status} />
              )}
              {Boolean(order.poNumber || order.note) && (
                <Facts
                  facts={{ 'PO number': order.poNumber, Note: order.note }}
                />
              )}
            </Card>
          </>
        }
      />
      <Footer
        caption={`Total, ${countOf(order.lineCount, 'line')}`}
        figure={dollars(order.total)}
      >
        <BuyAgainButton items={order.lines} kind="outline" icon="repeat" />
      </Footer>
    </Screen>
  );
};

export default SubmittedOrder;
