import type { ReactNode } from 'react';
import { useOwnEvent } from '../../../services/events/events';
import type { ScreenProps } from '../../navigation';
import { WithEvent } from '../WithEvent';
import { DetailsStep } from './DetailsStep';
import { LineupStep } from './LineupStep';
import { PreviewStep } from './PreviewStep';
import { EDITOR_STEPS } from './steps';
import { TicketsStep } from './TicketsStep';
import { VenueStep } from './VenueStep';

const PAGES = {
  details: DetailsStep,
  venue: VenueStep,
  lineup: LineupStep,
  tickets: TicketsStep,
  preview: PreviewStep,
};

/** The draft and the step are in the route, so a reload comes back to the same place. */
export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const { eventId, step } = route.params ?? {};
  const source = useOwnEvent(eventId);
  const Page = PAGES[EDITOR_STEPS.find((known) => known === step) ?? 'details'];
  if (!eventId) return <DetailsStep event={null} />;
  return <WithEvent source={source}>{(event) => <Page key={event.id} event={event} />}</WithEvent>;
}
