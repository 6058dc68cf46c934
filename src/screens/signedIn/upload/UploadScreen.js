import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@amberline/rules/limits';
import { useEffect, useState } from 'react';
import { uploadOrderFile } from '../../../api/buying';
import EmptyState from '../../../components/feedback/EmptyState';
import Skeleton from '../../../components/feedback/Skeleton';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import useWorkspace from '../../../hooks/data/useWorkspace';
import useServices from '../../../hooks/device/useServices';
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
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);

  // With `columns`, the same file is sent again.
  const {
    run: upload,
    isBusy,
    error,
  } = useTask(async columns => {
    const chosen = columns ? file : await pickFile();
    if (chosen?.size > MAX_UPLOAD_BYTES) {
      throw new ExpectedError(UPLOAD_TOO_LARGE);
    }
    if (chosen) {
      setFile(chosen);
      setResult(await uploadOrderFile(http, chosen, columns));
    }
  });

  useEffect(() => {
    upload();
  }, [upload]);

  if (result) {
    return <UploadReview fileName={file.name} {...result} />;
  }

  const renderBody = () => {
    if (isBusy) {
      return <Skeleton />;
    }
    if (error?.code === 'columns_unclear') {
      return (
        <ColumnChooser columns={error.details.columns} onChoose={upload} />
      );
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
        action={{ label: 'Choose a file', onPress: upload }}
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
