import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While `isActive`, Android's back button calls `onPress` instead of leaving the screen. */
const useBackPress = (isActive, onPress) => {
  const handle = useLatestCallback(() => {
    onPress();
    return true;
  });

  useFocusEffect(
    useCallback(() => {
      if (isActive && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          handle,
        );
        return () => subscription.remove();
      }
    }, [isActive, handle]),
  );
};

export default useBackPress;
