import { countOf } from '@amberline/rules/words';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Footer from '../../../../components/frame/Footer';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import {
  finishPrinting,
  forgetProgress,
} from '../../../../redux/thunks/printing';
import { layout } from '../../../../styles/layout';

const PrintFooter = ({ batch, progress, disabled, onPrint }) => {
  const attempt = useAttempt();
  const { total, done, isBegun } = progress;

  if (!isBegun) {
    return (
      <Footer
        caption={countOf(batch.items.length, 'product')}
        figure={countOf(total, 'label')}
      >
        <Button
          label={batch.status === 'printed' ? 'Reprint' : 'Print'}
          icon="printer"
          disabled={disabled || total === 0}
          onPress={onPrint}
        />
      </Footer>
    );
  }

  const startOver = () => {
    attempt(forgetProgress(batch.id));
    onPrint();
  };

  return (
    <Footer
      caption="Printed from this device"
      figure={`${done} of ${countOf(total, 'label')}`}
    >
      <View style={styles.actions}>
        <Button
          kind="outline"
          label="Start over"
          disabled={disabled}
          onPress={startOver}
        />
        {done < total ? (
          <Button
            label="Resume"
            icon="printer"
            disabled={disabled}
            onPress={onPrint}
          />
        ) : (
          <Button
            label="Mark printed"
            disabled={disabled}
            onPress={() => attempt(finishPrinting(batch.id))}
          />
        )}
      </View>
    </Footer>
  );
};

export default PrintFooter;

const styles = StyleSheet.create({
  actions: {
    ...layout.wrap,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
});
