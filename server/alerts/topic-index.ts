import type { Stream } from './stream';
import type { Topic } from './topics';

/** The streams of this process by topic, so that a fan-out needs no query. */
export class TopicIndex {
  private readonly streamsByTopic = new Map<Topic, Set<Stream>>();

  setTopics(stream: Stream, topics: Topic[]): void {
    for (const topic of stream.topics) {
      const streams = this.streamsByTopic.get(topic);
      streams?.delete(stream);
      if (streams?.size === 0) this.streamsByTopic.delete(topic);
    }
    stream.topics = topics;
    for (const topic of topics) {
      const streams = this.streamsByTopic.get(topic) ?? new Set();
      this.streamsByTopic.set(topic, streams.add(stream));
    }
  }

  /** Yields each stream that subscribes to any of `topics` once, in the order of `topics`. */
  *findStreams(topics: Topic[]): Iterable<Stream> {
    const visitedTopics = new Set<Topic>();
    const isVisited = (topic: Topic): boolean => visitedTopics.has(topic);
    for (const topic of topics) {
      for (const stream of this.streamsByTopic.get(topic) ?? []) {
        if (visitedTopics.size === 0 || !stream.topics.some(isVisited)) yield stream;
      }
      visitedTopics.add(topic);
    }
  }
}
