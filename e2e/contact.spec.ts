import { completeSignIn, loadAndCatchUp, seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const press = (page, name) => page.getByRole('button', { name }).last().click();

test('a message keeps its id through a lost reply, a restart and an ended session', async ({
  page,
  server,
}) => {
  const { call, email } = await seedSignIn(page, server);
  const tries = [];
  await page.route('**/api/contact', async (route) => {
    const response = await route.fetch();
    tries.push([route.request().postDataJSON().id, response.status()]);
    await (tries.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.goto('/contact');
  await page.getByRole('textbox').fill('The map is slow today.');
  await press(page, 'Send');
  await expect(page.getByTestId('toast')).toContainText('did not answer');

  await loadAndCatchUp(page, () => page.reload());
  await call('DELETE', '/auth/session');
  await page.getByRole('button', { name: 'Send' }).dblclick();
  await completeSignIn(page, server, email);
  await expect(page.getByTestId('toast')).toContainText('Message sent');
  const [[id]] = tries;
  expect(id).toHaveLength(36);
  expect(tries).toEqual([204, 401, 204].map((status) => [id, status]));
});
