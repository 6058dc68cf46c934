/** What a notification can be about, and where its subject opens. */
export const TOPICS = {
  orderStatus: {
    label: 'Orders and claims',
    icon: 'truck-outline',
    tone: 'info',
    tab: 'Orders',
    screen: 'Order',
  },
  recalls: {
    label: 'Recalls',
    icon: 'alert-octagon-outline',
    tone: 'danger',
    tab: 'More',
    screen: 'Article',
  },
  promotions: {
    label: 'Promotions',
    icon: 'tag-outline',
    tone: 'accent',
    tab: 'Products',
    screen: 'Promotion',
  },
};

/** The `{ tab, screen, id }` that a notification opens. */
export const destinationOf = ({ topic, subjectId, toteId, claimId }) => {
  if (claimId) {
    return { tab: 'More', screen: 'Claim', id: claimId };
  }
  return toteId
    ? { tab: 'Receiving', screen: 'Tote', id: toteId }
    : { ...TOPICS[topic], id: subjectId };
};
