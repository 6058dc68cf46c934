import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { changeCount } from '../../../../redux/thunks/counts';

const UNDO_DEPTH = 50;

/** Changes to counts that can be undone. `change` answers with the new count, or null if it was refused. */
const useCountSteps = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [history, setHistory] = useState([]);

  const change = useLatestCallback((tote, step) => {
    const made = attempt(changeCount(tote, step));
    if (made) {
      setHistory(earlier =>
        [...earlier, { tote, before: made.before }].slice(-UNDO_DEPTH),
      );
    }
    return made?.after;
  });

  const undo = () => {
    const { tote, before } = history.at(-1);
    dispatch(changeCount(tote, ({ note }) => ({ ...before, note })));
    setHistory(history.slice(0, -1));
  };

  return { change, undo, canUndo: history.length > 0 };
};

export default useCountSteps;
