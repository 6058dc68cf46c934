import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius } from '../../../../styles/layout';
import FormDrawing from './FormDrawing';

const ProductImage = ({ product }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return product.imageUrl && !hasFailed ? (
    <Image
      source={{ uri: product.imageUrl }}
      alt={`Picture of ${product.name}`}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.frame}
    />
  ) : (
    <FormDrawing product={product} style={styles.frame} />
  );
};

export default ProductImage;

const styles = StyleSheet.create({
  frame: { width: 88, height: 88, borderRadius: radius.card },
});
