/** Returns "1 member" or "2 members" for the `noun` "member". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
