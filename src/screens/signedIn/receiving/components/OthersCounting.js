import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import { selectUser } from '../../../../redux/slices/accountSlice';
import { selectCountIn } from '../../../../redux/slices/countsSlice';
import { selectSettings } from '../../../../redux/slices/settingsSlice';
import { formatMoment } from '../../../../utils/time';

/** Says who has begun this container on another device, whose packs are in no count here. */
const OthersCounting = ({ container }) => {
  const { deviceId } = useSelector(selectSettings);
  const { displayName } = useSelector(selectUser);
  const hasCount = useSelector(state =>
    Boolean(selectCountIn(state, container)),
  );
  // A start need not name its device.
  const isHere = counter =>
    counter.deviceId
      ? counter.deviceId === deviceId
      : hasCount && counter.name === displayName;
  const others = container.totes
    .flatMap(tote => tote.counters ?? [])
    .filter(counter => !isHere(counter));

  return uniqBy(others, 'name').map(({ name, startedAt }) => (
    <Notice
      key={name}
      tone="warning"
      icon="account-alert-outline"
      title={`${name} is counting this tote on another device`}
      detail={`Begun ${formatMoment(startedAt)}. Their packs aren't in this count, so ask before you finish.`}
    />
  ));
};

export default OthersCounting;
