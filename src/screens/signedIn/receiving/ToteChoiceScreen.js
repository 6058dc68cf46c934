import { totesWithLabel } from '@amberline/rules/receiving';
import Notice from '../../../components/feedback/Notice';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import ShipmentCard from './components/ShipmentCard';
import useToteFinder from './components/useToteFinder';

const ToteChoiceScreen = ({ code }) => {
  const { shipments, ...scanner } = useToteFinder();
  const items = shipments.items
    ?.map(shipment => ({
      ...shipment,
      totes: totesWithLabel(shipment.totes, code),
    }))
    .filter(shipment => shipment.totes.length > 0);

  return (
    <Screen title="Which tote?" scanner={scanner}>
      <List
        list={{ ...shipments, items }}
        header={
          <Notice
            tone="warning"
            title="More than one tote has this label"
            detail="Check the invoice number on the packing slip."
          />
        }
        renderItem={shipment => <ShipmentCard shipment={shipment} />}
      />
    </Screen>
  );
};

export default ToteChoiceScreen;
