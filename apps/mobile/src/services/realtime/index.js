import { createRefetcher } from '@bus-ticket-running/contract/client';
import { settings } from '../../config/settings';
import { markStale } from '../server/reads';
import { openLocalChannel } from './localChannel';
import { showPlaces } from './places';
import { openSocketChannel } from './socketChannel';

const topics = new Set();
const listeners = new Map();
let channel = null;
let heldNews = null;

const isSameTopic = (one, other) => one.resource === other.resource && one.id === other.id;

/** Puts off what the socket would have fetched again, until the returned function is called. */
export function holdNews() {
  heldNews ??= [];
  return () => {
    const held = heldNews ?? [];
    heldNews = null;
    for (const [resource, id] of held) markStale(resource, id);
  };
}

/** Keeps reads fresh until the returned function is called. `ready` names no resource, so all are refetched. */
export function startRealtime() {
  const open = settings.usesLocalRealtime ? openLocalChannel : openSocketChannel;
  const refetcher = createRefetcher((...topic) => (heldNews ? heldNews.push(topic) : markStale(...topic)));
  function onEvent(event) {
    if (event.placesLeft) showPlaces(event);
    refetcher.hear(event);
    for (const [topic, onNews] of listeners) if (isSameTopic(topic, event)) onNews(event);
  }
  channel = open({ topics, onEvent });
  const { close } = channel;
  return () => {
    close();
    refetcher.stop();
  };
}

/** Hears of something shared, such as an event's places, until the returned function is called. */
export function watchTopic(resource, id, onNews) {
  const topic = { resource, id };
  topics.add(topic);
  if (onNews) listeners.set(topic, onNews);
  channel?.send({ type: 'watch', ...topic });
  return () => {
    topics.delete(topic);
    listeners.delete(topic);
    const stillWatched = [...topics].some((other) => isSameTopic(other, topic));
    if (!stillWatched) channel?.send({ type: 'unwatch', ...topic });
  };
}
