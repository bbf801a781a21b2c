import { type LiveChannel, liveChannels } from '@b2b/domain';
import { z } from 'zod';

export const SUBPROTOCOL = 'phoenix';
const TOKEN_PREFIX = 'base64url.bearer.phx.';

const ref = z.union([z.string(), z.number(), z.null()]);
const frameSchema = z.tuple([ref, ref, z.string(), z.string(), z.unknown()]);

export type Ref = z.infer<typeof ref>;
/** Version 2 of Phoenix's wire format. */
export type Frame = [joinRef: Ref, ref: Ref, topic: string, event: string, payload: unknown];

export function readFrame(text: string): Frame | undefined {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A browser can set no header on a socket, so the client offers its token as a subprotocol. */
export function tokenIn(offeredProtocols = ''): string | undefined {
  const encoded = offeredProtocols
    .split(',')
    .map(protocol => protocol.trim())
    .find(protocol => protocol.startsWith(TOKEN_PREFIX))
    ?.slice(TOKEN_PREFIX.length);
  return encoded && Buffer.from(encoded, 'base64').toString();
}

export function topicOf(channel: LiveChannel, companyId: string): string {
  return `${channel}:${companyId}`;
}

export const channelNames = Object.keys(liveChannels) as LiveChannel[];
