import sortBy from 'lodash/sortBy';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '../../../../components/controls/Button';
import Option from '../../../../components/controls/Option';
import Text from '../../../../components/display/Text';
import Sheet from '../../../../components/sheets/Sheet';
import useServices from '../../../../hooks/device/useServices';
import BluetoothProblem from '../../../../printing/components/BluetoothProblem';
import { colors } from '../../../../styles/colors';

const SEARCH_MS = 20_000;

const isZebra = device =>
  device.services.some(service => /^(0000)?fe79/i.test(service));

const PrinterSearch = ({ onPick, onClose }) => {
  const { bluetooth } = useServices();
  const [devices, setDevices] = useState({});
  const [isSearching, setIsSearching] = useState(true);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isSearching) {
      const stop = bluetooth.scan({
        onFound: device =>
          device.name &&
          setDevices(found =>
            found[device.id] ? found : { ...found, [device.id]: device },
          ),
        onError: failure => {
          setError(failure);
          setIsSearching(false);
        },
      });
      const timer = setTimeout(() => setIsSearching(false), SEARCH_MS);
      return () => {
        clearTimeout(timer);
        stop();
      };
    }
  }, [bluetooth, isSearching]);

  const searchAgain = () => {
    setError(null);
    setIsSearching(true);
  };

  return (
    <Sheet
      title="Nearby devices"
      onClose={onClose}
      actions={
        isSearching ? (
          <ActivityIndicator aria-label="Searching" color={colors.orangeText} />
        ) : (
          <Button kind="outline" label="Search again" onPress={searchAgain} />
        )
      }
    >
      <BluetoothProblem error={error} />
      <Text variant="detail">
        Switch the printer on. It is usually listed under its serial number.
      </Text>
      {sortBy(Object.values(devices), device => !isZebra(device)).map(
        device => (
          <Option
            key={device.id}
            label={device.name}
            detail={isZebra(device) && 'Zebra printer'}
            isChosen={false}
            onPress={() => onPick(device)}
          />
        ),
      )}
    </Sheet>
  );
};

export default PrinterSearch;
