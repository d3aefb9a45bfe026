import { UNIT_M } from '@bus-ticket-running/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { colors, inks } from '../../styles/colors';
import { fitToFrame, outlineOf } from '../../utils/mapFrame';
import Text from '../basics/Text';

const GRID_STEP = 32;
const SCALE_BARS_M = {
  km: [10_000, 5000, 2000, 1000, 500, 200, 100, 50],
  // The last three are 500, 200 and 100 feet.
  mi: [...[5, 2, 1, 0.5, 0.2].map((miles) => miles * UNIT_M.mi), 152.4, 60.96, 30.48],
};
const LONGEST_BAR = 64;
const NAME_WIDTH = 150;
const NAME_HEIGHT = 19;

function gridPath(width, height) {
  let path = '';
  for (let x = GRID_STEP; x < width; x += GRID_STEP) path += `M${x} 0V${height}`;
  for (let y = GRID_STEP; y < height; y += GRID_STEP) path += `M0 ${y}H${width}`;
  return path;
}

/** The route drawn to scale with no map under it, so it needs neither a key nor a connection. */
export default function DrawnMap({ legs, pins, chosenPin, height }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <Drawing {...{ legs, pins, chosenPin, width, height }} />}
    </View>
  );
}

function Drawing({ legs, pins, chosenPin, width, height }) {
  const { place, metresPerPoint } = fitToFrame([...legs.flat(), ...pins], { width, height, margin: 34 });
  const format = useFormat();
  const barM = SCALE_BARS_M[format.units].find((metres) => metres / metresPerPoint <= LONGEST_BAR);
  const stroke = {
    d: outlineOf(legs, place),
    fill: 'none',
    stroke: colors.accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const named = chosenPin
    ? [chosenPin].filter((pin) => pin.name)
    : withoutCrowding(
        pins.filter((pin) => pin.major && pin.name),
        place,
      );
  const isCornerTaken = named.map(place).some(({ x, y }) => x < width / 2 && y > height - 4 * NAME_HEIGHT);
  const dot = (pin) => {
    const { x, y } = place(pin);
    return { cx: x, cy: y };
  };

  return (
    <>
      <Svg width={width} height={height}>
        <Path d={gridPath(width, height)} stroke={colors.hairline} strokeOpacity={0.6} />
        <Path {...stroke} strokeWidth={10} strokeOpacity={0.14} />
        <Path {...stroke} strokeWidth={3} />
        {pins.map((pin, index) => (
          <Circle
            key={index}
            {...dot(pin)}
            r={pin.major ? 6 : 3}
            fill={pin.major ? inks.plain : colors.panel}
            stroke={pin.major ? colors.panel : colors.accentBright}
            strokeWidth={pin.major ? 2.5 : 1.5}
          />
        ))}
        {chosenPin && <Circle {...dot(chosenPin)} r={15} fill={inks.info} fillOpacity={0.25} />}
        {chosenPin && (
          <Circle {...dot(chosenPin)} r={6} fill={inks.info} stroke={inks.plain} strokeWidth={2} />
        )}
      </Svg>
      {named.map((pin, index) => (
        <PinName key={index} name={pin.name} at={place(pin)} width={width} height={height} />
      ))}
      {barM && (
        <View
          style={[
            styles.scaleBar,
            isCornerTaken ? styles.right : styles.left,
            { width: barM / metresPerPoint },
          ]}
        >
          <Text
            variant="caption"
            tone="soft"
            maxFontSizeMultiplier={1}
            style={[styles.scaleWords, isCornerTaken && styles.wordsRight]}
          >
            {format.distance(barM)}
          </Text>
        </View>
      )}
    </>
  );
}

/** The two ends of a loop are one place, and names that close would cover each other. */
function withoutCrowding(pins, place) {
  const isNear = (a, b) => Math.abs(a.x - b.x) < NAME_WIDTH && Math.abs(a.y - b.y) < 2 * NAME_HEIGHT;
  return pins.filter((pin, index) => !pins.slice(0, index).some((other) => isNear(place(pin), place(other))));
}

/** On the side of its pin that faces the nearer edge, away from the route, and never outside the frame. */
function PinName({ name, at, width, height }) {
  const top = at.y < height / 2 ? at.y - NAME_HEIGHT - 8 : at.y + 8;
  const left = Math.min(Math.max(at.x - NAME_WIDTH / 2, 8), width - NAME_WIDTH - 8);
  const alignItems =
    at.x < NAME_WIDTH / 2 ? 'flex-start' : at.x > width - NAME_WIDTH / 2 ? 'flex-end' : 'center';
  return (
    <View style={[styles.namePlace, { top, left, alignItems }]}>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  namePlace: { position: 'absolute', width: NAME_WIDTH },
  name: {
    maxWidth: NAME_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  scaleBar: { position: 'absolute', bottom: 10, borderBottomWidth: 1, borderColor: inks.soft },
  left: { left: 14 },
  right: { right: 14 },
  scaleWords: { width: LONGEST_BAR },
  wordsRight: { alignSelf: 'flex-end', textAlign: 'right' },
});
