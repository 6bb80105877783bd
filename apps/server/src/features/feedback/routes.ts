import { feedback as feedbackForm, MAX_SCREENSHOT_BYTES } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../../feature';
import type { RateRule } from '../../rate-limits';
import { feedbackReport, sendFeedback } from './service';

const MESSAGES: RateRule = {
  name: 'feedback',
  max: 30,
  windowSeconds: 3600,
  message: 'That is a lot of feedback. Send the rest in an hour.',
};

async function readForm(request: FastifyRequest): Promise<{ text: string; screenshot?: Buffer }> {
  if (!request.isMultipart()) return feedbackForm.parse(request.body ?? {});
  let text: string | undefined;
  let screenshot: Buffer | undefined;
  for await (const part of request.parts({ limits: { fileSize: MAX_SCREENSHOT_BYTES } })) {
    if (part.type === 'file') screenshot = await part.toBuffer();
    // A form sends each line break as two characters, which would count twice against the limit.
    else if (part.fieldname === 'text') text = String(part.value).replaceAll('\r\n', '\n');
  }
  return { ...feedbackForm.parse({ text }), screenshot };
}

export const feedback: Feature = {
  routes(route, context) {
    route('POST /feedback', async ({ user, request }) => {
      await context.limits.take(MESSAGES, user.id);
      const { text, screenshot } = await readForm(request);
      await sendFeedback(context, user.id, text, screenshot);
      return { ok: true };
    });
  },

  admin: [{ name: 'feedback', args: [], summary: "Print users' feedback, oldest first", run: feedbackReport }],
};
