export const failures = {
  offline: {
    title: 'No connection',
    body: 'Offline — try again when connected.',
  },
  unreachable: {
    title: 'Server not reached',
    body: 'The server did not answer. Try again in a moment.',
  },
  timeout: {
    title: 'Timed out',
    body: 'The server took over 15 seconds to answer. Try again.',
  },
  unauthorized: { title: 'Signed out', body: 'Sign in again to go on.' },
  refused: { title: 'That did not work' },
  'write-failed': {
    title: 'Not stored',
    body: 'This device could not store your change. Free some space, then try again.',
  },
  unreadable: {
    title: 'Damaged data set aside',
    body: (what: string) =>
      `${what} could not be read. It is kept aside, and the rest opened as usual.`,
  },
  unexpected: { title: 'Something went wrong', body: 'Try again.' },
};
