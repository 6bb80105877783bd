import { feedback as feedbackForm, MAX_SCREENSHOT_BYTES } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../../feature';
import { readForm } from '../../http/read-form';
import type { RateRule } from '../../rate-limits';
import { feedbackReport, sendFeedback } from './service';

const MESSAGES: RateRule = {
  name: 'feedback',
  max: 30,
  windowSeconds: 3600,
  message: 'That is a lot of feedback. Send the rest in an hour.',
};

async function readFeedback(request: FastifyRequest): Promise<{ text: string; screenshot?: Buffer }> {
  if (!request.isMultipart()) return feedbackForm.parse(request.body ?? {});
  const { fields, file } = await readForm(request, 'screenshot', MAX_SCREENSHOT_BYTES);
  // A form sends each line break as two characters, which would count twice against the limit.
  const text = fields.get('text')?.toString().replaceAll('\r\n', '\n');
  return { ...feedbackForm.parse({ text }), screenshot: file ?? undefined };
}

export const feedback: Feature = {
  routes(route, context) {
    route('POST /feedback', async ({ user, request }) => {
      await context.limits.take(MESSAGES, user.id);
      const { text, screenshot } = await readFeedback(request);
      await sendFeedback(context, user.id, text, screenshot);
      return { ok: true };
    });
  },

  admin: [{ name: 'feedback', args: [], summary: "Print users' feedback, oldest first", run: feedbackReport }],
};
