import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import useSession from '../../../../hooks/data/useSession';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import { selectUnsent } from '../../../../redux/slices/outboxSlice';

const SignOutButton = () => {
  const { signOut } = useSession();
  const unsent = useSelector(selectUnsent).length;
  const isOnline = useSelector(selectIsOnline);
  const [isAsking, setIsAsking] = useState(false);

  const warnings = [
    unsent > 0 &&
      'What is waiting stays on this device until you sign in here again.',
    !isOnline && 'Nobody can sign in until the connection is back.',
  ].filter(Boolean);

  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label="Sign out"
        onPress={warnings.length > 0 ? () => setIsAsking(true) : signOut}
      />
      {isAsking && (
        <ConfirmSheet
          title={
            unsent > 0
              ? `${countOf(unsent, 'change')} not sent yet`
              : 'Sign out?'
          }
          message={warnings.join(' ')}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
