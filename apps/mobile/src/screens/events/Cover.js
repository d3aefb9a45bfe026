import Landscape from '../../components/art/Landscape';
import { SCENES } from './coverScenes';

/** The organiser's photo, over art of the event's city. */
export default function Cover({ event, ...frame }) {
  return <Landscape seed={event.name} scenes={SCENES[event.city]} photoUrl={event.coverUrl} {...frame} />;
}
