import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import { memoControl } from '../../../../components/controls/memoControl';
import useIsWide from '../../../../hooks/device/useIsWide';
import { colors } from '../../../../styles/colors';

const LOOK = {
  icon: 'package-variant-closed-check',
  label: 'Receive entire container',
};

const ReceiveAllButton = ({ onPress }) =>
  useIsWide() ? (
    <Button {...LOOK} kind="outline" isSmall onPress={onPress} />
  ) : (
    <IconButton
      {...LOOK}
      color={colors.orangeText}
      fill={colors.tint}
      onPress={onPress}
    />
  );

export default memoControl(ReceiveAllButton, 'onPress');
