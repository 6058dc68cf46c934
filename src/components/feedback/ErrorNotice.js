import Notice from './Notice';

const ErrorNotice = ({ error }) =>
  error && <Notice tone="danger" title={error.message} />;

export default ErrorNotice;
