import { ORDER_STEPS } from '@amberline/rules/orders';
import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import { colors } from '../../../../styles/colors';
import { space } from '../../../../styles/layout';

const STEPS = ORDER_STEPS.filter(step => step !== 'draft');

const OrderProgress = ({ status }) => (
  <View aria-hidden style={styles.steps}>
    {STEPS.map((step, index) => {
      const isDone = index <= STEPS.indexOf(status);
      const color = isDone ? colors.orangeText : colors.secondary;
      return (
        <View key={step} style={[styles.step, isDone && styles.done]}>
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            size={18}
            color={color}
          />
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {upperFirst(step)}
          </Text>
        </View>
      );
    })}
  </View>
);

export default OrderProgress;

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    borderTopWidth: 4,
    borderTopColor: colors.line,
  },
  done: { borderTopColor: colors.orange },
});
