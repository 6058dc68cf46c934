import { countOf } from '@amberline/rules/words';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Sheet from '../../../../components/sheets/Sheet';

/** In 'container' mode the whole container is the main choice. In 'ask' mode the two are even. */
const StartSheet = ({ tote, mode, onReceiveAll, onClose }) => (
  <Sheet
    title={`Receive ${tote.barcode}`}
    onClose={onClose}
    passesScans
    actions={
      <>
        <Button
          kind={mode === 'container' ? 'main' : 'outline'}
          label="Receive entire container"
          onPress={onReceiveAll}
        />
        <Button
          kind={mode === 'container' ? 'quiet' : 'outline'}
          label="Count item by item"
          onPress={onClose}
        />
      </>
    }
  >
    <Text>
      {`Invoice ${tote.invoiceNumber} lists ${countOf(tote.lines.length, 'line')} in this tote. Scanning each item also checks its lot and expiry.`}
    </Text>
  </Sheet>
);

export default StartSheet;
