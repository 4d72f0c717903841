/** Has a screen reader say something, through the page's live region. */
export function announce(words: string): void {
  document.getElementById('announcement')!.textContent = words;
}
