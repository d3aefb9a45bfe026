import Landscape from '../../components/art/Landscape';
import { SCENES } from './scenes';

/** The operator's photo, over art of the attraction's `scene`. */
export default function AttractionCover({ name, scene, coverUrl, style }) {
  return <Landscape seed={name} scenes={[SCENES[scene]]} photoUrl={coverUrl} style={style} />;
}
