import List from '../../../components/List';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import ShipmentCard from './components/ShipmentCard';
import useToteFinder from './components/useToteFinder';

const ReceivingScreen = () => {
  const { shipments, ...scanner } = useToteFinder();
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
