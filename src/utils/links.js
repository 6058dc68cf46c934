import { Linking } from 'react-native';

export const originOf = url =>
  /^https?:\/\/[^/?#\\]+/i.exec(url)?.[0].toLowerCase();

/** Hands a web, mail or phone link to the system. Any other kind is ignored, as is one that no app can open. */
export const openOutside = url => {
  if (/^(https?|mailto|tel):/i.test(url)) {
    Promise.allSettled([Linking.openURL(url)]);
  }
};
