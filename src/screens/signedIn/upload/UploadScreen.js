import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@amberline/rules/limits';
import { useLayoutEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { uploadOrderFile } from '../../../api/buying';
import EmptyState from '../../../components/feedback/EmptyState';
import Skeleton from '../../../components/feedback/Skeleton';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import useWorkspace from '../../../hooks/data/useWorkspace';
import useServices from '../../../hooks/device/useServices';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import useTask from '../../../hooks/tasks/useTask';
import { ExpectedError } from '../../../utils/errors';
import ColumnChooser from './components/ColumnChooser';
import UploadReview from './components/UploadReview';

const INVITATION = {
  icon: 'file-upload-outline',
  title: 'Upload a reorder list',
  message:
    'A CSV, TSV or xlsx file with an NDC, UPC or item number and a quantity on each row.',
};

const UploadScreen = () => {
  const { http } = useWorkspace();
  const { pickFile } = useServices();
  // In the store, so that the buyer's fixes outlive this screen.
  const [upload, setUpload] = useBrowsing('upload');
  const [file, setFile] = useState(upload?.file);

  // With `columns`, the same file is sent again.
  const {
    run: read,
    isBusy,
    error,
  } = useTask(async columns => {
    const chosen = columns ? file : await pickFile();
    if (!chosen) {
      return;
    }
    setFile(chosen);
    setUpload(null);
    if (chosen.size > MAX_UPLOAD_BYTES) {
      throw new ExpectedError(UPLOAD_TOO_LARGE);
    }
    const answer = await uploadOrderFile(http, chosen, columns);
    const rows = answer.rows.map(row => ({ ...row, isLeftOut: row.isHidden }));
    setUpload({ ...answer, rows, file: chosen, hasFixes: false });
  });

  const begin = useLatestCallback(() => {
    if (!upload?.hasFixes) {
      setUpload(null);
      read();
    }
  });
  useLayoutEffect(begin, [begin]);

  if (upload) {
    return <UploadReview upload={upload} onChange={setUpload} onRead={read} />;
  }

  const renderBody = () => {
    if (isBusy) {
      return <Skeleton />;
    }
    if (error?.code === 'columns_unclear') {
      return <ColumnChooser columns={error.details.columns} onChoose={read} />;
    }
    const words = error
      ? {
          icon: 'file-alert-outline',
          title: 'The file was not read',
          message: error.message,
        }
      : INVITATION;
    return (
      <EmptyState
        {...words}
        action={{ label: 'Choose a file', onPress: read }}
      />
    );
  };

  return (
    <Screen title="Upload">
      <Page>{renderBody()}</Page>
    </Screen>
  );
};

export default UploadScreen;
