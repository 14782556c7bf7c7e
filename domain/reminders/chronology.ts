// Both functions take ISO dates or ISO timestamps, whose string order is chronological.

export function getEarlier(first: string, second: string | null): string {
  return second !== null && second < first ? second : first;
}

export function getLater(first: string, second: string | null): string {
  return second !== null && second > first ? second : first;
}
