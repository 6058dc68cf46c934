import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

// Android shows a dialog of its own. iOS draws a calendar where it is put.
const isDialog = Platform.OS === 'android';

const Calendar = ({ value, color, onPick, onDismiss }) => (
  <DateTimePicker
    mode="date"
    display={isDialog ? 'default' : 'inline'}
    value={value}
    accentColor={color}
    onValueChange={useCallback((_event, date) => onPick(date), [onPick])}
    onDismiss={onDismiss}
  />
);

export const datePicker = { isDialog, Calendar };
