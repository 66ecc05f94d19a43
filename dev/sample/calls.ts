import type { World } from '../world/world';
import { bookingCalls } from './bookingCalls';
import { eventCalls } from './eventCalls';
import { peopleCalls } from './peopleCalls';
import type { Sample } from './sample';
import type { SampleCall } from './SampleCall';

/** Every action, with who may call it and a valid input, in an order in which each succeeds. */
export function sampleCalls(world: World, sample: Sample): SampleCall[] {
  return [bookingCalls, eventCalls, peopleCalls].flatMap((calls) => calls(world, sample));
}
