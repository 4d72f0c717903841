import { encodeRoute } from '@route-distance/contract';
import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { renderApp } from '@/boot/testing/render-app';
import {
  press,
  signIn,
  signInReplies,
} from '@/features/account/testing/sign-in-steps';
import { markedRoute } from '@/features/library/testing/sample-routes';

const url = 'https://routes.example.com/s/AAAAAAAAAAAAAAAAAAAAAA';
const route = encodeRoute(markedRoute(9, { memo: true }));

async function share(action) {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  const post = jest.fn(() => url);
  await renderApp({
    stored: { 'draft/0': { route } },
    replies: { ...signInReplies, 'POST /share': post },
  });
  await press('Share');
  expect(screen.getByText(/memos included/)).toBeOnTheScreen();
  await press('Create link');
  expect(post).not.toHaveBeenCalled();
  await signIn();
  return { sheet, post };
}

test("sharing signs in, makes a link and opens the system's sheet", async () => {
  const { sheet, post } = await share('sharedAction');
  expect(post.mock.calls).toEqual([
    [{ name: expect.any(String), route, speedKmh: 4.8 }],
  ]);
  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(sheet.mock.lastCall[0][field]).toBe(url);
  expect(screen.queryByText(url)).toBeNull();
});

test('a dismissed sheet leaves the link on show', async () => {
  await share('dismissedAction');
  expect(screen.getByText(url)).toBeOnTheScreen();
});
