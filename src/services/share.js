import Share from 'react-native-share';

export const shareFile = ({ uri, type, title }) =>
  Share.open({
    url: uri,
    type,
    title,
    subject: title,
    failOnCancel: false,
  });

export const shareText = ({ text, title }) =>
  Share.open({ message: text, title, subject: title, failOnCancel: false });
