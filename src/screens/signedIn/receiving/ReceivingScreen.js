import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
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
