import useTask from '../../hooks/tasks/useTask';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** Stands in for a query or list that has no data: it is loading, offline, failed or gone. */
const Pending = ({ query: { data, error, refresh } }) => {
  const retry = useTask(refresh);

  if (data === null) {
    return (
      <EmptyState
        icon="file-question-outline"
        title="No longer here"
        message="It has been deleted or withdrawn. Go back and choose another."
      />
    );
  }
  if (!error) {
    return <Skeleton />;
  }
  const action = {
    label: 'Try again',
    kind: 'outline',
    isBusy: retry.isBusy,
    onPress: retry.run,
  };
  return error.code === 'unreachable' ? (
    <EmptyState
      icon="cloud-off-outline"
      title="You're offline"
      message="This will load when the connection is back."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn't load"
      message={error.message}
      action={action}
    />
  );
};

export default Pending;
