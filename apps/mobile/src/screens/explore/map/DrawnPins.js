import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import Button from '../../../components/buttons/Button';
import Icon from '../../../components/basics/Icon';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { colors, inks } from '../../../styles/colors';
import { radii, TOUCH_TARGET } from '../../../styles/metrics';
import { fitToFrame } from '../../../utils/mapFrame';
import { CATEGORY_ICONS } from '../exploreWords';
import { COASTS } from './coasts';

const MARGIN = 56;
const NAME_WIDTH = 104;
const NAME_HEIGHT = 20;

/** Places too close to tap apart become one group, which stands where the first of them does. */
function groupPlaces(places, pointOf) {
  const groups = [];
  for (const place of places) {
    const { x, y } = pointOf(place);
    const near = groups.find(
      (group) => Math.max(Math.abs(group.x - x), Math.abs(group.y - y)) < TOUCH_TARGET,
    );
    if (near) near.members.push(place);
    else groups.push({ x, y, members: [place] });
  }
  return groups;
}

/** A name stands under its pin, unless another pin or name is in the way. */
const hasRoomForName = (group, groups) =>
  !groups.some((other) => {
    const [across, down] = [Math.abs(other.x - group.x), other.y - group.y];
    const isOverPin =
      across < (NAME_WIDTH + TOUCH_TARGET) / 2 && down > 0 && down < TOUCH_TARGET + NAME_HEIGHT / 2;
    return other !== group && (isOverPin || (across < NAME_WIDTH && down >= 0 && down < NAME_HEIGHT));
  });

/** Pins over a sketch of the coast, which needs neither a key nor a connection. A group zooms in when tapped. */
export default function DrawnPins({ places, chosenId, onChoose }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const [zooms, setZooms] = useState([]);
  const inView = zooms.at(-1) ?? places;

  function open({ members }) {
    if (members.length > 1 && members.length < inView.length) return setZooms([...zooms, members]);
    // One place, or several at one address, which take turns.
    const next = (members.findIndex(({ id }) => id === chosenId) + 1) % members.length;
    onChoose(members[next].id);
  }

  return (
    <View style={styles.sea} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size?.width > 0 && <Drawing {...{ inView, size, chosenId }} onOpen={open} />}
      {zooms.length > 0 && (
        <Button
          kind="secondary"
          size="small"
          icon="contract-outline"
          label={t('explore.map.zoomOut')}
          onPress={() => setZooms(zooms.slice(0, -1))}
          style={styles.zoomOut}
        />
      )}
    </View>
  );
}

function Drawing({ inView, size: { width, height }, chosenId, onOpen }) {
  const { place: pointOf } = fitToFrame(inView, { width, height, margin: Math.min(MARGIN, height / 4) });
  const groups = groupPlaces(inView, pointOf);
  const outlineOf = (coast) =>
    coast
      .map(pointOf)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');

  return (
    <>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        {COASTS.map((coast, index) => (
          <Polygon
            key={index}
            points={outlineOf(coast)}
            fill={colors.control}
            stroke={colors.fieldEdge}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {groups.map((group) => (
        <Pin
          key={group.members[0].id}
          group={group}
          isChosen={group.members.some(({ id }) => id === chosenId)}
          isNamed={hasRoomForName(group, groups)}
          onPress={() => onOpen(group)}
        />
      ))}
    </>
  );
}

function Pin({ group: { x, y, members }, isChosen, isNamed, onPress }) {
  const { t } = useTranslation();
  const [{ name, category }] = members;
  const isGroup = members.length > 1;
  return (
    <>
      <Touchable
        aria-label={isGroup ? t('explore.map.group', { name, count: members.length - 1 }) : name}
        onPress={onPress}
        style={[styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
      >
        <View style={[styles.pin, isGroup && styles.group, isChosen && styles.chosen]}>
          {isGroup ? (
            <Text variant="bodyStrong" tone={isChosen ? 'onAccent' : 'accent'} maxFontSizeMultiplier={1}>
              {members.length}
            </Text>
          ) : (
            <Icon name={CATEGORY_ICONS[category]} tone="onAccent" size={18} />
          )}
        </View>
      </Touchable>
      {isNamed && (
        <Text
          aria-hidden
          variant="caption"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.name, { left: x - NAME_WIDTH / 2, top: y + TOUCH_TARGET / 2 - 3 }]}
        >
          {name}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  zoomOut: { position: 'absolute', top: 8, right: 8 },
  target: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 5 },
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  group: { borderColor: colors.accent, backgroundColor: colors.page },
  chosen: { borderColor: inks.plain, backgroundColor: inks.info },
  name: { position: 'absolute', width: NAME_WIDTH, pointerEvents: 'none' },
});
