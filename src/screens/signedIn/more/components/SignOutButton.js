import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import {
  selectRefusedCount,
  selectWaitingCount,
} from '../../../../redux/slices/outboxSlice';
import { signOut } from '../../../../redux/thunks/session';

const SignOutButton = () => {
  const dispatch = useDispatch();
  const unsent =
    useSelector(selectWaitingCount) + useSelector(selectRefusedCount);
  const [isAsking, setIsAsking] = useState(false);
  const leave = () => dispatch(signOut());

  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label="Sign out"
        onPress={unsent > 0 ? () => setIsAsking(true) : leave}
      />
      {isAsking && (
        <ConfirmSheet
          title={`${countOf(unsent, 'change')} not sent yet`}
          message="Your colleagues and the wholesaler won't see them until you sign in on this device again."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={leave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
