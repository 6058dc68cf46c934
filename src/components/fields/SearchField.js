import IconButton from '../controls/IconButton';
import { memoControl } from '../controls/memoControl';
import Field from './Field';

const SearchField = ({ value, onChangeText, ...props }) => (
  <Field
    icon="magnify"
    value={value}
    onChangeText={onChangeText}
    returnKeyType="search"
    accessory={
      value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...props}
  />
);

export default memoControl(SearchField, 'onChangeText');
