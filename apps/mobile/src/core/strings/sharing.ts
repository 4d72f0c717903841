export const sharing = {
  title: 'Share route',
  terms:
    'Anyone with the link can see this route, memos included. Later edits do not change it.',
  create: 'Create link',
  signInReason: 'Sign in to share a link.',
  ready: 'Link ready',
  copyLink: 'Copy link',
  copied: 'Link copied',
  notCopied: 'Select the link and copy it by hand.',
  viewer: {
    title: 'Shared route',
    gone: 'This route is no longer available.',
    copy: 'Copy to my routes',
    openList: 'Open saved routes',
    memosTitle: 'This route has memos',
    memosBody: 'Routes with memos are saved to an account.',
    keepMemos: 'Sign in to keep memos',
    dropMemos: 'Copy without memos',
  },
};
