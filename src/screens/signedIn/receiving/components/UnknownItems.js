import Notice from '../../../../components/feedback/Notice';

const UnknownItems = ({ items }) =>
  items.map(({ code, note }, index) => (
    <Notice
      key={index}
      tone="warning"
      icon="help-circle-outline"
      title={`Unknown code ${code}`}
      detail={note}
    />
  ));

export default UnknownItems;
