import { countsIndex, type Counts } from '../attendance/counts';
import type { EventList } from './event-list';

export function countsOf(list: EventList): Counts {
  return list.index(countsIndex).counts;
}
