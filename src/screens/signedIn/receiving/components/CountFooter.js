import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Footer from '../../../../components/frame/Footer';
import { selectLastStep } from '../../../../redux/slices/countStepsSlice';
import { undoStep } from '../../../../redux/thunks/counts';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';

const CountFooter = ({ container, counted, disabled, onUndone, onFinish }) => {
  const dispatch = useDispatch();
  const canUndo = useSelector(state =>
    Boolean(selectLastStep(state, container)),
  );

  const undo = () => {
    dispatch(undoStep(container));
    onUndone();
  };

  return (
    <Footer
      caption="Items counted"
      figure={`${counted} of ${sumBy(container.lines, 'expectedQty')}`}
    >
      <View style={layout.row}>
        <IconButton
          icon="undo"
          label="Undo"
          color={colors.orangeText}
          fill={colors.tint}
          disabled={!canUndo}
          onPress={undo}
        />
        <Button
          label="Finish"
          icon="check"
          disabled={disabled}
          onPress={onFinish}
        />
      </View>
    </Footer>
  );
};

export default CountFooter;
