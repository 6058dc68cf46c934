import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import Option from '../controls/Option';
import SearchField from '../fields/SearchField';
import Sheet from '../sheets/Sheet';

/**
 * Finds and sorts a `view`'s lines, and with `onAdd` adds to them. `action` stays beside the field,
 * and on a phone `extras` go under it.
 */
const LinesBar = ({
  view,
  onAdd,
  label = onAdd ? 'Find or add' : 'Find a line',
  action,
  extras,
}) => {
  const [isSorting, setIsSorting] = useState(false);

  const sortBy = sortLabel => {
    setIsSorting(false);
    view.sortBy(sortLabel);
  };

  return (
    <View style={styles.bar}>
      <View style={styles.find}>
        <View style={layout.fill}>
          <SearchField
            isSmall
            label={label}
            value={view.typed}
            onChangeText={view.find}
          />
        </View>
        <IconButton
          icon="sort"
          label={`Sort: ${view.sortLabel}`}
          onPress={() => setIsSorting(true)}
        />
        {action}
        {onAdd && (
          <IconButton
            icon="plus"
            label="Add product"
            color={colors.orangeText}
            fill={colors.tint}
            onPress={onAdd}
          />
        )}
      </View>
      {extras}
      {isSorting && (
        <Sheet title="Sort by" passesScans onClose={() => setIsSorting(false)}>
          {view.sortLabels.map(sortLabel => (
            <Option
              key={sortLabel}
              label={sortLabel}
              isChosen={sortLabel === view.sortLabel}
              onPress={() => sortBy(sortLabel)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
};

export default LinesBar;

const styles = StyleSheet.create({
  bar: {
    ...layout.wrap,
    rowGap: 0,
    paddingHorizontal: space.lg,
    backgroundColor: colors.white,
  },
  find: {
    ...layout.row,
    flexGrow: 100,
    flexBasis: 260,
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
