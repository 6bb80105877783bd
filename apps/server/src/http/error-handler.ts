import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { diskFull, errorCode, HttpError, notFound } from '../errors';
import { MissingFileError, storeVerdict } from '../store/media-store';

const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
/** Socket and name failures, and PostgreSQL's classes for a lost connection and a shutdown. */
const BACKEND_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.)$/;
/** The PostgreSQL driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** Our own messages are whole sentences; zod's need the field's name. */
function invalid(field: string, message = 'Invalid input'): HttpError {
  return new HttpError(400, 'invalid', message.endsWith('.') || !field ? message : `${field}: ${message}`);
}

function explain(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof MissingFileError) return notFound('The file');
  if (error instanceof ZodError) return invalid(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message);
  const { statusCode = 500, validationContext, message } = error;
  const code = errorCode(error) ?? '';
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (validationContext === 'params') return notFound('That');
    return invalid(error.validation[0]?.instancePath.slice(1) ?? '', error.validation[0]?.message);
  }
  if (statusCode === 413) return new HttpError(413, 'too_large', 'The request is too large.');
  if (statusCode >= 400 && statusCode < 500) return new HttpError(statusCode, 'bad_request', message);
  // The record was deleted while this request was at work on it.
  if (code === FOREIGN_KEY_VIOLATION) return notFound('That');
  if (DISK_FULL.includes(code)) return diskFull();
  if (BACKEND_AWAY.test(code) || CONNECTION_LOST.test(message) || storeVerdict(error) === 'busy')
    return new HttpError(503, 'unavailable', 'The server is busy. Try again shortly.');
  return new HttpError(500, 'internal', 'Something went wrong on the server. Try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, headers } = explain(error);
  if (status >= 500 && !request.raw.readableAborted) request.log.error({ err: error, req: request }, 'request failed');
  // Many clients read nothing until their whole body is sent, so the rest is discarded and the socket stays open.
  request.raw.resume();
  return reply
    .code(status)
    .removeHeader('connection')
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .headers({ ...headers, 'cache-control': 'no-store', 'content-type': 'application/json; charset=utf-8' })
    .send({ code, message });
}
