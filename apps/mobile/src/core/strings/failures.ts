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
  'too-new': {
    title: 'Update the app',
    body: (what: string) =>
      `${what} was stored by a newer version. It is safe, but this version can neither open it nor store changes to it.`,
  },
  'read-failed': {
    title: 'Restart the app',
    body: (what: string) =>
      `${what} could not be read just now. It is safe, but changes to it are not stored until you restart.`,
  },
  someData: 'Some of your data',
  unexpected: { title: 'Something went wrong', body: 'Try again.' },
};
