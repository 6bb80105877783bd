import { id } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../errors';
import type { Feature } from '../../feature';
import { bearerToken, ownedEvent } from '../../http/guards';
import { findSessionUser } from '../accounts/repository';
import { authenticate } from '../accounts/sessions';
import { findEvent } from '../events/repository';
import { latestVersion } from '../photos/repository';
import { follow, type Following } from './follower';

/** In each process. A device that is refused polls instead. */
const MAX_STREAMS_PER_ACCOUNT = 100;

const schema = {
  summary: 'WebSocket of live changes. A browser cannot set its headers, so the token may be in the query',
  params: z.object({ id }),
  querystring: z.object({ token: z.string().optional(), since: z.coerce.number().int().min(0).optional() }),
};

interface StreamRequest {
  Params: z.infer<typeof schema.params>;
  Querystring: z.infer<typeof schema.querystring>;
}

export const stream: Feature = {
  routes(_route, context, app) {
    const { db, signer } = context;
    const admitted = new WeakMap<FastifyRequest, Following & { ownerId: string }>();
    const openStreams = new Map<string, number>();

    async function admit(request: FastifyRequest<StreamRequest>): Promise<void> {
      const token = bearerToken(request) ?? request.query.token;
      const event = await ownedEvent(context, await authenticate(context, token), request.params.id);
      if ((openStreams.get(event.ownerId) ?? 0) >= MAX_STREAMS_PER_ACCOUNT) {
        throw new Refusal('too-often', 'rate_limited', 'This account has too many live streams open.');
      }
      const { sid } = (await signer.readToken<{ sid: string }>('user', token))!;
      admitted.set(request, {
        eventId: event.id,
        ownerId: event.ownerId,
        since: request.query.since ?? (await latestVersion(db, event.id)),
        isAllowed: async () => Boolean((await findSessionUser(db, sid)) && (await findEvent(db, event.id))),
      });
    }

    app.get<StreamRequest>('/events/:id/stream', { websocket: true, schema, preHandler: admit }, (socket, request) => {
      const { ownerId, ...following } = admitted.get(request)!;
      const count = (change: number): void => void openStreams.set(ownerId, (openStreams.get(ownerId) ?? 0) + change);
      count(1);
      socket.once('close', () => count(-1));
      follow(context, socket, following);
    });
  },
};
