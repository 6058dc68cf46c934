import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import useSession from '../../../../hooks/data/useSession';
import { selectUnsent } from '../../../../redux/slices/outboxSlice';

const SignOutButton = () => {
  const { signOut } = useSession();
  const unsent = useSelector(selectUnsent).length;
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label="Sign out"
        onPress={unsent > 0 ? () => setIsAsking(true) : signOut}
      />
      {isAsking && (
        <ConfirmSheet
          title={`${countOf(unsent, 'change')} not sent yet`}
          message="Your colleagues and the wholesaler won't see them until you sign in on this device again."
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
