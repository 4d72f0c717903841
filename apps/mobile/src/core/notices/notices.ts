import { createStore } from 'zustand/vanilla';
import { describeFailure, type Failure } from '../errors/failure';

export interface Notice {
  tone: 'info' | 'success' | 'error';
  title: string;
  body?: string;
  action?: { label: string; run(): void };
  /** It ends when a page or a dialog hides what its action would change. */
  ownScreenOnly?: boolean;
}

/** The one notice on screen. A new one replaces it. */
export const notices = createStore<{ current?: Notice }>(() => ({}));

export function notify(notice: Notice): void {
  notices.setState({ current: notice });
}

export function notifyFailure(failure: Failure): void {
  notify({ tone: 'error', ...describeFailure(failure) });
}

/** Takes a notice away, unless another has replaced it. */
export function dismiss(notice: Notice): void {
  if (notices.getState().current === notice)
    notices.setState({ current: undefined });
}
