import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** Dawns and dusks: the sky from top to horizon, the sun, and the land from far to near. */
const PALETTES = [
  { sky: ['#2A1B4D', '#B4496B', '#F6A85A'], sun: '#FFE3A3', land: ['#7A3560', '#42204A', '#1A1027'] },
  { sky: ['#0C2F45', '#2C8088', '#F0D58C'], sun: '#FFF4CF', land: ['#27696F', '#14424E', '#081E29'] },
  { sky: ['#5A1F1B', '#C9552B', '#F7C261'], sun: '#FFF0C2', land: ['#9A3F25', '#5C231B', '#240F10'] },
  { sky: ['#0B1030', '#2B3A7A', '#8F86C4'], sun: '#F4F1DE', land: ['#38407F', '#1E2452', '#0B0D24'] },
  { sky: ['#17382F', '#5C9160', '#EBDB8B'], sun: '#FFF8D6', land: ['#447550', '#244B39', '#0D221B'] },
  { sky: ['#1D3A6B', '#6C8FC0', '#F8C9A6'], sun: '#FFF3E0', land: ['#56699B', '#2F3D69', '#131A33'] },
];

const hashOf = (text) =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 1_000_003, 7);

/**
 * A photo over drawn art, which shows when there is no photo or no signal. The `seed` picks the colours and one of
 * `scenes`, each `{ sun, land: [far, middle, near], water? }` in lists of paths.
 */
export default function Landscape({ seed, scenes, photoUrl, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Art seed={seed} scenes={scenes} />
        {photoUrl && <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />}
      </View>
      {children}
    </View>
  );
}

const paint = (shapes, fill, opacity) =>
  shapes.map((shape) => <Path key={shape} d={shape} fill={fill} opacity={opacity} />);

function Art({ seed, scenes }) {
  const skyId = useId();
  const hash = hashOf(seed);
  const palette = PALETTES[hash % PALETTES.length];
  const scene = scenes[Math.floor(hash / PALETTES.length) % scenes.length];
  const [far, middle, near] = scene.land;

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
      {paint(far, palette.land[0])}
      {paint(middle, palette.land[1])}
      {paint(scene.water ?? [], palette.sun, 0.5)}
      {paint(near, palette.land[2])}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
