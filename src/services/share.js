import Share from 'react-native-share';

export const sharePdf = ({ uri, title }) =>
  Share.open({
    url: uri,
    type: 'application/pdf',
    title,
    subject: title,
    failOnCancel: false,
  });

export const shareText = ({ text, title }) =>
  Share.open({ message: text, title, subject: title, failOnCancel: false });
