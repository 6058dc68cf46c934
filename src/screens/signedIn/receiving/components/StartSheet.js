import { countOf } from '@amberline/rules/words';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Sheet from '../../../../components/sheets/Sheet';
import HandlingNotices from './HandlingNotices';
import { invoicesOf } from './invoicesOf';
import OthersCounting from './OthersCounting';

/** In 'container' mode the whole container is the main choice. In 'ask' mode the two are even. */
const StartSheet = ({ container, mode, onReceiveAll, onClose }) => (
  <Sheet
    title={`Receive ${container.barcode}`}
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
    <OthersCounting container={container} />
    <HandlingNotices lines={container.lines} />
    <Text>
      {`${invoicesOf(container)}: ${countOf(container.lines.length, 'line')}. Scanning each item also checks its lot and expiry.`}
    </Text>
  </Sheet>
);

export default StartSheet;
