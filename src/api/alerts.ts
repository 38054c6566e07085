export function useUnacknowledgedCount(): number {
  return 0;
}
