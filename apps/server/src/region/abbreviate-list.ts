/** Names the first few, and counts the rest. */
export function abbreviateList(names: string[], most: number): string {
  const named = names.slice(0, most).join(', ');
  return names.length > most
    ? `${named} and ${names.length - most} more`
    : named;
}
