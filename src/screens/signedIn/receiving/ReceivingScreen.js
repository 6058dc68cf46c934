import { shippedTotesQuery } from '../../../api/receiving';
import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import ShipmentCard from './components/ShipmentCard';
import { shipmentsOf } from './components/shipmentsOf';
import useToteFinder from './components/useToteFinder';

const ReceivingScreen = () => {
  const scanner = useToteFinder();
  const totes = useList(shippedTotesQuery());
  const shipments = { ...totes, items: shipmentsOf(totes.items) };
  return (
    <Screen title="Receiving" scanner={scanner}>
      <List
        list={shipments}
        header={
          shipments.items?.length > 0 && (
            <Text variant="detail">Scan a tote's label, or tap it.</Text>
          )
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
