/** Buys on the open Premium page, and tells the test store how to end. */
export async function buyPremium(page, ending = 'Succeed') {
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await page.getByRole('button', { name: ending, exact: true }).click();
}
