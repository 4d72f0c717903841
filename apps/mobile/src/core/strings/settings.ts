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
  signOut: 'Sign out',
  signedOut: {
    title: 'Signed out',
    body: 'Your cloud routes stay on the server, and return when you sign in.',
  },
  deleteAccount: 'Delete account',
  deleteQuestion: 'Delete your account?',
  deleteWarning:
    'Its cloud routes and share links are deleted for good. Drafts, and routes saved only on this device, stay.',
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
