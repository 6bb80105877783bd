import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { diskFull, errorCode, notFound, Refusal, type RefusalKind } from '../errors';
import { MissingFileError, storeVerdict } from '../store/media-store';

const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
/** Socket and name failures, and PostgreSQL's classes for a lost connection and a shutdown. */
const BACKEND_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.)$/;
/** The PostgreSQL driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  'needs-plan': 402,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  ended: 410,
  'too-large': 413,
  'wrong-type': 415,
  unusable: 422,
  'too-often': 429,
  unavailable: 503,
  full: 507,
};

/** Our own messages are whole sentences; zod's need the field's name. */
function invalid(field: string, message = 'Invalid input'): Refusal {
  return new Refusal('invalid', 'invalid', message.endsWith('.') || !field ? message : `${field}: ${message}`);
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof MissingFileError) return notFound('The file');
  if (error instanceof ZodError) return invalid(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message);
  const { statusCode, validationContext, message } = error;
  const code = errorCode(error) ?? '';
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (validationContext === 'params') return notFound('That');
    return invalid(error.validation[0]?.instancePath.slice(1) ?? '', error.validation[0]?.message);
  }
  if (statusCode === 413) return new Refusal('too-large', 'too_large', 'The request is too large.');
  // The record was deleted while this request was at work on it.
  if (code === FOREIGN_KEY_VIOLATION) return notFound('That');
  if (DISK_FULL.includes(code)) return diskFull();
  if (BACKEND_AWAY.test(code) || CONNECTION_LOST.test(message) || storeVerdict(error) === 'busy')
    return new Refusal('unavailable', 'unavailable', 'The server is busy. Try again shortly.');
}

function explain(error: FastifyError): { status: number; code: string; message: string; retryAfterSeconds?: number } {
  const refusal = asRefusal(error);
  if (refusal) return { ...refusal, message: refusal.message, status: STATUS[refusal.kind] };
  const { statusCode: status = 500, message } = error;
  if (status >= 400 && status < 500) return { status, code: 'bad_request', message };
  return { status: 500, code: 'internal', message: 'Something went wrong on the server. Try again.' };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, retryAfterSeconds } = explain(error);
  if (status >= 500 && !request.raw.readableAborted) request.log.error({ err: error, req: request }, 'request failed');
  // Many clients read nothing until their whole body is sent, so the rest is discarded and the socket stays open.
  request.raw.resume();
  return reply
    .code(status)
    .removeHeader('connection')
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .headers({
      ...(retryAfterSeconds && { 'retry-after': retryAfterSeconds }),
      'cache-control': 'no-store',
      'content-type': 'application/json; charset=utf-8',
    })
    .send({ code, message });
}
