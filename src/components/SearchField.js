import Field from './Field';
import IconButton from './IconButton';

export const SEARCH_DEBOUNCE_MS = 250;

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

export default SearchField;
