import { StyleSheet, useWindowDimensions, View } from 'react-native';

const LONG_WORD_WIDTH = 150;

/** Fills a row, but with large text pushes its neighbours to the next line rather than break a drug's name. */
const NameColumn = ({ style, children }) => {
  const flexBasis = LONG_WORD_WIDTH * useWindowDimensions().fontScale;
  return <View style={[styles.column, { flexBasis }, style]}>{children}</View>;
};

export default NameColumn;

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
