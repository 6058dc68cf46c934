import { isReceived, recentSince } from '@amberline/rules/receiving';
import partition from 'lodash/partition';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { shippedTotesQuery } from '../../../api/receiving';
import Segments from '../../../components/controls/Segments';
import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useToday from '../../../hooks/device/useToday';
import ShipmentCard from './components/ShipmentCard';
import { inWorkingOrder, shipmentsOf } from './components/shipmentsOf';
import StrandedCounts from './components/StrandedCounts';
import useToteFinder from './components/useToteFinder';

const HINTS = {
  expected: "Scan a tote's label, or tap it.",
  older: 'These were invoiced over a week ago, and nobody has scanned them in.',
};

const ReceivingScreen = () => {
  const scanner = useToteFinder();
  const since = recentSince(useToday());
  const totes = useList(shippedTotesQuery());
  const countedIds = useSelector(
    state => Object.values(state.counts).flatMap(count => count.toteIds),
    shallowEqual,
  );
  const [chosen, setChosen] = useState('expected');

  const [expected, old] = partition(
    totes.items,
    tote => tote.invoiceDate >= since || countedIds.includes(tote.id),
  );
  const older = old.filter(tote => !isReceived(tote));
  const segment = older.length > 0 ? chosen : 'expected';
  const shipments = shipmentsOf(
    segment === 'older' ? older : inWorkingOrder(expected),
  );

  return (
    <Screen title="Receiving" scanner={scanner}>
      {older.length > 0 && (
        <Segments
          options={{ expected: 'Expected', older: `Older (${older.length})` }}
          value={segment}
          onChange={setChosen}
        />
      )}
      <List
        list={{ ...totes, items: totes.items && shipments }}
        header={
          <>
            <StrandedCounts />
            {shipments.length > 0 && (
              <Text variant="detail">{HINTS[segment]}</Text>
            )}
          </>
        }
        renderItem={shipment => <ShipmentCard shipment={shipment} />}
        empty={{
          icon: 'truck-check-outline',
          title: 'Nothing to receive',
          message:
            'Totes show here when the wholesaler ships an order. Past ones are on their invoices.',
        }}
      />
    </Screen>
  );
};

export default ReceivingScreen;
