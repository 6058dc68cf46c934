import { StyleSheet } from 'react-native';
import Text from '../../components/display/Text';
import ProductRow from '../../components/products/ProductRow';
import Sheet from '../../components/sheets/Sheet';
import useToday from '../../hooks/device/useToday';
import { colors } from '../../styles/colors';

const CandidatesSheet = ({
  products,
  message = 'This code fits more than one. Check the name and size on the package.',
  onPick,
  onClose,
}) => {
  const today = useToday();
  return (
    <Sheet title="Which product is it?" onClose={onClose}>
      <Text>{message}</Text>
      {products.map(product => (
        <ProductRow
          key={product.id}
          product={product}
          today={today}
          onPress={() => onPick(product)}
          style={styles.outlined}
        />
      ))}
    </Sheet>
  );
};

export default CandidatesSheet;

const styles = StyleSheet.create({
  outlined: { borderColor: colors.line },
});
