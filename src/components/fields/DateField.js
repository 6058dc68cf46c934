import { formatDate } from '@amberline/rules/calendar';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import useServices from '../../hooks/device/useServices';
import useToday from '../../hooks/device/useToday';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import Button from '../controls/Button';
import Sheet from '../sheets/Sheet';

/** `value` is a `YYYY-MM-DD` date or null. */
const DateField = ({ label, value, onChange }) => {
  const { datePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const shown = parseISO(value ?? today);

  // Android opens its dialog afresh whenever one of these changes.
  const close = useLatestCallback(() => setIsOpen(false));
  const pick = useLatestCallback(date => {
    setIsOpen(false);
    onChange(format(date, 'yyyy-MM-dd'));
  });

  const calendar = (
    <datePicker.Calendar
      value={shown}
      color={colors.orangeText}
      onPick={pick}
      onDismiss={close}
    />
  );
  return (
    <>
      <Button
        kind="outline"
        isSmall
        icon={value ? undefined : 'calendar-blank-outline'}
        label={value ? `${label} ${formatDate(value, 'M/d/yy')}` : label}
        onPress={() => setIsOpen(true)}
        style={layout.fill}
      />
      {isOpen && datePicker.isDialog && calendar}
      {isOpen && !datePicker.isDialog && (
        <Sheet
          title={label}
          onClose={close}
          actions={<Button label="Use this date" onPress={() => pick(shown)} />}
        >
          {calendar}
        </Sheet>
      )}
    </>
  );
};

export default DateField;
