import { useClock } from '../../utils/clock';
import { useFormat } from '../../utils/format';

/** The fleet's current date. The component renders again at midnight. */
export function useToday(): string {
  return useClock(useFormat().getToday);
}
