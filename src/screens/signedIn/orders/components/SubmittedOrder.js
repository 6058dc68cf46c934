import { dollars, sum } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { orderQuery } from '../../../../api/orders';
import Text from '../../../../components/display/Text';
import Lines from '../../../../components/documents/Lines';
import { BY_TOTAL, BY_NAME } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import { statusLabel } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';
import OrderHeading from './OrderHeading';
import SubmittedLine, { columnsFor, exceptionsOf } from './SubmittedLine';

const SORTS = {
  'Exceptions first': lines =>
    sortBy(BY_NAME.Name(lines), line => exceptionsOf(line)[0]?.rank),
  ...BY_NAME,
  'As ordered': lines => lines,
  ...BY_TOTAL,
};

// That a cancelled order's lines didn't come is said once, at the top.
const rowsOf = ({ status, lines, extras, invoices }) => [
  ...(status === 'cancelled' && invoices.length === 0
    ? lines.map(line => ({ ...line, shortQty: 0 }))
    : lines),
  ...extras.map(extra => ({
    ...extra,
    qty: 0,
    extendedPrice: '0.00',
    substitutes: [],
  })),
];

const Totals = ({ order: { invoices, total, lineCount } }) =>
  invoices.length > 0 ? (
    <Footer
      caption="Invoiced"
      figure={dollars(sum(invoices.map(invoice => invoice.total)))}
    >
      <Text variant="detail">{`Ordered ${dollars(total)}`}</Text>
    </Footer>
  ) : (
    <Footer
      caption={`Total, ${countOf(lineCount, 'line')}`}
      figure={dollars(total)}
    />
  );

const SubmittedOrder = ({ order, scanner, onRefresh }) => {
  const rows = useMemo(() => rowsOf(order), [order]);
  const columns = useMemo(() => columnsFor(rows), [rows]);
  const view = useLines(rows, { sorts: SORTS });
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
      <Lines
        view={view}
        columns={columns}
        onRefresh={onRefresh}
        renderLine={line => <SubmittedLine line={line} columns={columns} />}
        header={
          <>
            <SetAsideNotice query={orderQuery(order.id)} />
            <OrderHeading order={order} />
          </>
        }
      />
      <Totals order={order} />
    </Screen>
  );
};

export default SubmittedOrder;
