import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

/** While this is rendered, leaving the screen asks first. */
const LeaveGuard = ({ message }) => {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState(null);
  usePreventRemove(true, ({ data }) => setDeparture(data.action));

  return (
    departure && (
      <ConfirmSheet
        title="Leave this screen?"
        message={message}
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => navigation.dispatch(departure)}
        onClose={() => setDeparture(null)}
      />
    )
  );
};

export default LeaveGuard;
