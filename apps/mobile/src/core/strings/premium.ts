export const premium = {
  title: 'Premium',
  stored: 'A purchase',
  ad: 'Advertisement',
  benefits: {
    roads: {
      title: 'Road-follow',
      detail: 'Tap a start and an end, and the line follows the roads.',
    },
    noAds: { title: 'No ads', detail: 'The banner goes at once.' },
    largerMap: {
      title: 'A larger map',
      detail: 'The map takes the space that the banner frees.',
    },
  },
  upsell: 'Road-follow is for Premium members.',
  seePremium: 'See Premium',

  member: 'You are a Premium member',
  until: (date: Date) =>
    `Until ${date.toLocaleDateString('en', { dateStyle: 'long' })}`,
  openMap: 'Open the map',
  loadingOffer: 'Loading the offer',
  notSetUp: 'Purchases are not set up.',
  buy: 'Get Premium',
  confirm: 'Confirm purchase',
  unconfirmed:
    'Your purchase is made, but the server has yet to confirm it. You will not pay twice.',
  restore: 'Restore purchase',
  signInReason:
    'Premium belongs to an account, so it follows you to any device.',
  outcomes: {
    member: {
      title: 'Premium is on',
      body: 'Road-follow is yours, with no ads.',
    },
    declined: {
      title: 'Purchase failed',
      body: 'The store declined it, and nothing was charged.',
    },
    nothing: {
      title: 'Nothing to restore',
      body: 'No current purchase was found.',
    },
    pending: {
      title: 'Payment pending',
      body: 'Premium starts once the store has your payment.',
    },
    refused: {
      title: 'Purchase not confirmed',
      body: 'The store does not list it as paid. If you were charged, contact support.',
    },
    taken: {
      title: 'Bought with another account',
      body: 'Sign in to that account to use this purchase.',
    },
  },

  test: {
    title: 'Test purchase',
    terms: '30 days of Premium. No money is charged.',
    question:
      'This stands in for the store, and charges nothing. How should it end?',
    succeed: 'Succeed',
    fail: 'Fail',
  },
};
