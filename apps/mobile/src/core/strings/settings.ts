export const settings = {
  title: 'Settings',
  savedRoutes: 'Saved routes',
  profileDetail: 'Sex, age and weight',
  premiumDetail: 'Road-follow, and no ads',
  units: 'Units',
  unitsDetail: (calorieUnit: string) => `Metric · ${calorieUnit}`,

  account: 'Account',
  signedIn: 'Signed in',
  signInDetail: 'For routes with memos and share links',
  sessionEnded: 'Your session has ended',
  signOut: 'Sign out',
  unsentTitle: (count: number) =>
    count === 1 ? '1 route is not synced' : `${count} routes are not synced`,
  unsentWarning:
    'Your latest changes are only on this device. If you sign out, they wait here, hidden, until you sign in on it again.',
  signedOut: {
    title: 'Signed out',
    body: 'Your cloud routes are hidden, and return when you sign in.',
  },
  deleteAccount: 'Delete account',
  deleteQuestion: 'Delete your account?',
  deleteWarning:
    'Its share links and cloud routes are deleted for good, on every device, even those open in a tab. Other drawings, and routes saved only on this device, stay.',
  deletePremiumWarning:
    'Premium ends with it. A subscription must also be cancelled in its store.',
  delete: 'Delete',
  deleted: 'Account deleted',

  help: 'Help',
  credits: 'Credits',
  version: (app: string, version: string) => `${app} ${version}`,

  contact: {
    title: 'Contact support',
    stored: 'Your unsent message',
    category: 'Category',
    categories: {
      question: 'Question',
      problem: 'Problem',
      billing: 'Billing',
      suggestion: 'Suggestion',
    },
    message: 'Message',
    count: (used: number, most: number) =>
      `${used.toLocaleString('en')} / ${most.toLocaleString('en')}`,
    replyTo: (email: string) => `We reply to ${email}.`,
    noReplyAddress: 'For a reply, put your e-mail address in the message.',
    send: 'Send',
    sent: { title: 'Message sent', body: 'Thank you for writing.' },
  },
};
