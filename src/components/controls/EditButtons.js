import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Button from './Button';

/** For the heading of a draft or a batch. */
const EditButtons = ({ editLabel, onAddProduct, onEdit }) => (
  <View style={layout.wrap}>
    <Button
      kind="outline"
      isSmall
      icon="plus"
      label="Add product"
      onPress={onAddProduct}
    />
    <Button
      kind="outline"
      isSmall
      icon="pencil-outline"
      label={editLabel}
      onPress={onEdit}
    />
  </View>
);

export default EditButtons;
