import { memo } from 'react';
import { toteQuery } from '../../../../api/receiving';
import Notice from '../../../../components/feedback/Notice';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import ClosedNotice from './ClosedNotice';
import OthersCounting from './OthersCounting';

/** What stands above a container's lines while it is counted. */
const CountNotices = ({ container, missingRole }) => (
  <>
    {missingRole && <Notice title={missingRole} />}
    <ClosedNotice container={container} />
    <OthersCounting container={container} />
    {container.totes.map(({ id }) => (
      <SetAsideNotice key={id} query={toteQuery(id)} />
    ))}
  </>
);

export default memo(CountNotices);
