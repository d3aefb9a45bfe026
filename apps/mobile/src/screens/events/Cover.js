import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { PALETTES, SCENES } from './coverScenes';

const hashOf = (text) =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 1_000_003, 7);

/** The organiser's photo. Under it lies art of the event's city, which shows when there is no photo or no signal. */
export default function Cover({ event, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Art name={event.name} city={event.city} />
        {event.coverUrl && <Image source={{ uri: event.coverUrl }} style={StyleSheet.absoluteFill} />}
      </View>
      {children}
    </View>
  );
}

function Art({ name, city }) {
  const skyId = useId();
  const hash = hashOf(name);
  const palette = PALETTES[hash % PALETTES.length];
  const scene = SCENES[city][Math.floor(hash / PALETTES.length) % SCENES[city].length];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 200" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          {palette.sky.map((color, index) => (
            <Stop key={color} offset={index * 0.37} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={400} height={200} fill={`url(#${skyId})`} />
      {[2.3, 1.6, 1].map((spread) => (
        <Circle
          key={spread}
          {...scene.sun}
          r={scene.sun.r * spread}
          fill={palette.sun}
          opacity={spread > 1 ? 0.1 : 1}
        />
      ))}
      {scene.land.flatMap((shapes, depth) =>
        shapes.map((shape) => <Path key={shape} d={shape} fill={palette.land[depth]} />),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
