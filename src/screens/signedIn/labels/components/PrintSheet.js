import { countOf } from '@amberline/rules/words';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/sheets/Sheet';
import usePane from '../../../../hooks/screen/usePane';
import useTask from '../../../../hooks/tasks/useTask';
import BluetoothProblem from '../../../../printing/components/BluetoothProblem';
import LabelPreview from '../../../../printing/components/LabelPreview';
import { FIX_OFFERS } from '../../../../printing/errors';
import {
  selectLabelPrices,
  selectPrintProgress,
} from '../../../../redux/slices/printJobsSlice';
import { selectSettings } from '../../../../redux/slices/settingsSlice';
import {
  confirmedBatch,
  printBatch,
  recordLabel,
} from '../../../../redux/thunks/printing';
import { colors } from '../../../../styles/colors';
import { showToast } from '../../../../utils/toast';

const NoPrinter = ({ onClose }) => {
  const pane = usePane();
  const pair = () => {
    onClose();
    pane.open('Printer');
  };
  return (
    <Sheet
      title="No printer is paired"
      onClose={onClose}
      actions={<Button label="Pair a printer" onPress={pair} />}
    >
      <Text>Pair this device with your label printer once, then print.</Text>
    </Sheet>
  );
};

const announce = ({ name, status }) =>
  showToast(
    status === 'printed'
      ? { title: `${name} is printed` }
      : {
          tone: 'warning',
          title: `A colleague has added labels to ${name}`,
          detail: 'Resume prints only those.',
        },
  );

const Printing = ({ batch, onClose }) => {
  const dispatch = useDispatch();
  const prices = useSelector(state => selectLabelPrices(state, batch.id));
  const {
    job: { inDoubt },
    left,
    total,
    done,
  } = useSelector(state => selectPrintProgress(state, batch.id));
  const isCancelled = useRef(false);

  const printing = useTask(async fix => {
    const isThrough = await dispatch(
      printBatch(batch.id, { fix, isCancelled: () => isCancelled.current }),
    );
    onClose();
    const confirmed = isThrough && (await dispatch(confirmedBatch(batch.id)));
    if (confirmed) {
      announce(confirmed);
    }
  });

  const start = useLatestCallback(() => !inDoubt && printing.run());
  useEffect(() => {
    start();
    return () => {
      isCancelled.current = true;
    };
  }, [start]);

  // The label that is under way finishes first, and then the sheet closes.
  const cancel = () => {
    isCancelled.current = true;
  };

  const answer = async cameOut => {
    await dispatch(recordLabel(batch.id, cameOut));
    printing.run();
  };

  const renderActions = () => {
    if (printing.isBusy) {
      return <Button kind="outline" label="Cancel" onPress={cancel} />;
    }
    if (inDoubt) {
      return (
        <>
          <Notice
            tone="warning"
            title="Did this label come out?"
            detail={inDoubt.name}
          />
          <Button
            kind="outline"
            label="Yes, go on to the next"
            onPress={() => answer(true)}
          />
          <Button
            kind="outline"
            label="No, print it again"
            onPress={() => answer(false)}
          />
        </>
      );
    }
    const fault = printing.error?.code;
    return (
      <Button
        label={FIX_OFFERS[fault] ?? 'Retry'}
        onPress={() => printing.run(fault)}
      />
    );
  };

  return (
    <Sheet
      title={
        printing.error || (inDoubt && !printing.isBusy)
          ? 'Printing stopped'
          : 'Printing'
      }
      onClose={printing.isBusy ? cancel : onClose}
      actions={renderActions()}
    >
      <BluetoothProblem error={printing.error} />
      {left[0] && (
        <LabelPreview
          product={left[0].product}
          prices={prices[left[0].productId]}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label="Labels printed"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { flex: done / total }]} />
      </View>
      <Text
        variant="strong"
        align="center"
      >{`${done} of ${countOf(total, 'label')} printed`}</Text>
    </Sheet>
  );
};

/** Starts printing as it opens, from the first label that has not come out yet. */
const PrintSheet = props =>
  useSelector(selectSettings).printerDeviceId ? (
    <Printing {...props} />
  ) : (
    <NoPrinter {...props} />
  );

export default PrintSheet;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.line,
  },
  bar: { backgroundColor: colors.orange },
});
