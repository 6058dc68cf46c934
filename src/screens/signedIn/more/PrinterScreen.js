import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Option from '../../../components/controls/Option';
import Card from '../../../components/display/Card';
import Heading from '../../../components/display/Heading';
import Text from '../../../components/display/Text';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import useTask from '../../../hooks/tasks/useTask';
import BluetoothProblem from '../../../printing/components/BluetoothProblem';
import LabelPreview from '../../../printing/components/LabelPreview';
import { FIX_OFFERS } from '../../../printing/errors';
import { LABEL_SIZES } from '../../../printing/labelLayout';
import { selectSettings } from '../../../redux/slices/settingsSlice';
import { forgetPrinter, pairPrinter } from '../../../redux/thunks/pairing';
import { withPrinter } from '../../../redux/thunks/printing';
import { saveSettings } from '../../../redux/thunks/saved';
import { layout } from '../../../styles/layout';
import PrinterSearch from './components/PrinterSearch';
import useBluetoothCheck from './components/useBluetoothCheck';

const TEST_LABEL = {
  name: 'AMBERLINE TEST LABEL',
  size: '100 EA',
  manufacturer: 'Not a product',
  ndc: '00000-000-00',
  itemNumber: 'TEST00',
};

const PrinterScreen = () => {
  const dispatch = useDispatch();
  const { printerDeviceId, printerName, labelSize } =
    useSelector(selectSettings);
  const bluetooth = useBluetoothCheck();
  const [isSearching, setIsSearching] = useState(false);
  const task = useTask(dispatch);

  const pair = device => {
    setIsSearching(false);
    task.run(pairPrinter(device));
  };

  const fault = task.error?.code;
  const printTest = () =>
    task.run(withPrinter(print => print(TEST_LABEL), { fix: fault }));

  return (
    <Screen title="Printer">
      <Page>
        <BluetoothProblem error={bluetooth.error ?? task.error} />
        <Card>
          <Text variant="heading">{printerName ?? 'No printer is paired'}</Text>
          <Text variant="detail">
            {printerDeviceId
              ? 'Paired with this device.'
              : 'Amberline prints on Zebra ZQ500 and ZQ600 series printers over Bluetooth.'}
          </Text>
          {printerDeviceId ? (
            <View style={layout.wrap}>
              <Button
                isSmall
                icon="printer"
                label={FIX_OFFERS[fault] ?? 'Print a test label'}
                isBusy={task.isBusy}
                onPress={() => bluetooth.run(printTest)}
              />
              <Button
                isSmall
                kind="danger"
                label="Forget printer"
                disabled={task.isBusy}
                onPress={() => task.run(forgetPrinter())}
              />
            </View>
          ) : (
            <Button
              icon="bluetooth"
              label="Find printers"
              isBusy={task.isBusy}
              onPress={() => bluetooth.run(() => setIsSearching(true))}
            />
          )}
        </Card>
        <Heading>Label size</Heading>
        <Card>
          {Object.entries(LABEL_SIZES).map(([size, { name }]) => (
            <Option
              key={size}
              label={name}
              isChosen={size === labelSize}
              onPress={() => dispatch(saveSettings({ labelSize: size }))}
            />
          ))}
          <LabelPreview product={TEST_LABEL} />
        </Card>
      </Page>
      {isSearching && (
        <PrinterSearch onPick={pair} onClose={() => setIsSearching(false)} />
      )}
    </Screen>
  );
};

export default PrinterScreen;
