import { isReceived, totesWithLabel } from '@amberline/rules/receiving';
import Notice from '../../../components/feedback/Notice';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import ShipmentCard from './components/ShipmentCard';
import { shipmentsOf } from './components/shipmentsOf';
import useToteFinder from './components/useToteFinder';

const ToteChoiceScreen = ({ code }) => {
  const { totes, ...scanner } = useToteFinder();

  return (
    <Screen title="Which tote?" scanner={scanner}>
      <List
        list={{
          items: shipmentsOf(
            totesWithLabel(totes, code).filter(tote => !isReceived(tote)),
          ),
        }}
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
