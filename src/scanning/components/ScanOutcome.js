import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Notice from '../../components/feedback/Notice';
import { space } from '../../styles/layout';
import LastScan from './LastScan';

/** What the last scan did. */
const ScanOutcome = ({ scanner: { result, dismiss }, onAction }) => {
  useEffect(() => {
    if (result) {
      AccessibilityInfo.announceForAccessibility(
        [result.title, result.figure, ...(result.warnings ?? [])]
          .filter(Boolean)
          .join('. '),
      );
    }
  }, [result]);

  const action = result?.action && {
    label: result.action.label,
    onPress: () => {
      dismiss();
      onAction?.();
      result.action.onPress();
    },
  };

  return (
    result && (
      <View style={styles.strip}>
        {result.figure ? (
          <LastScan {...result} />
        ) : (
          <Notice {...result} action={action} onDismiss={dismiss} />
        )}
      </View>
    )
  );
};

export default ScanOutcome;

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
