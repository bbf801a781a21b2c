import { type LiveChannel, liveChannels, type LivePayload } from '@b2b/domain';

const connected = new Set<Socket>();

class Channel {
  listeners = new Map<string, (payload: unknown) => void>();
  onJoin = () => {};

  on(event: string, listener: (payload: unknown) => void) {
    this.listeners.set(event, listener);
  }

  join() {
    return { receive: (_status: 'ok', onJoin: () => void) => void (this.onJoin = onJoin) };
  }
}

/** Stands in for the `phoenix` package's Socket. */
export class Socket {
  channels = new Map<string, Channel>();

  channel(topic: string) {
    const channel = new Channel();
    this.channels.set(topic, channel);
    return channel;
  }

  connect() {
    connected.add(this);
    this.channels.forEach(channel => channel.onJoin());
  }

  disconnect() {
    connected.delete(this);
  }

  onClose() {}
  off() {}
}

export function emit<Name extends LiveChannel>(
  name: Name,
  companyId: string,
  payload: LivePayload<Name>,
) {
  const { event, payload: schema } = liveChannels[name];
  for (const { channels } of connected) {
    channels.get(`${name}:${companyId}`)?.listeners.get(event)?.(schema.parse(payload));
  }
}

/** As after a dropped connection. */
export function rejoin() {
  connected.forEach(socket => socket.connect());
}
