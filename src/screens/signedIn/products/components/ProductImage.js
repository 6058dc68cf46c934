import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../../../components/display/Icon';
import { colors } from '../../../../styles/colors';
import { radius } from '../../../../styles/layout';

const ProductImage = ({ product: { imageUrl, name } }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return imageUrl && !hasFailed ? (
    <Image
      source={{ uri: imageUrl }}
      alt={`Picture of ${name}`}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.frame}
    />
  ) : (
    <View
      accessible
      role="img"
      aria-label="No picture"
      style={[styles.frame, styles.placeholder]}
    >
      <Icon name="image-off-outline" size={32} color={colors.fieldBorder} />
    </View>
  );
};

export default ProductImage;

const styles = StyleSheet.create({
  frame: { width: 88, height: 88, borderRadius: radius.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
});
