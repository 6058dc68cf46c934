import Share from 'react-native-share';

export const sharePdf = ({ uri, title }) =>
  Share.open({
    url: uri,
    type: 'application/pdf',
    title,
    subject: title,
    failOnCancel: false,
  });
