import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { findKeptPhoto } from '../../../services/files/photoFiles';
import { colors } from '../../../styles/colors';

/** A photo that was just picked and has a `uri`, or one that a stored draft keeps by `id`. */
export default function DraftPhoto({ photo: { id, uri }, style }) {
  const [keptUri, setKeptUri] = useState(null);
  useEffect(() => {
    if (!uri) findKeptPhoto(id).then(setKeptUri, () => {});
  }, [id, uri]);
  const shown = uri ?? keptUri;
  return (
    <Image
      source={shown ? { uri: shown } : undefined}
      alt=""
      style={[{ backgroundColor: colors.control }, style]}
    />
  );
}
