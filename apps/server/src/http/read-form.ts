import type { FastifyRequest } from 'fastify';
import { errorCode, Refusal } from '../errors';

export interface Form {
  fields: Map<string, unknown>;
  file: Buffer | null;
}

/** Reads a form with one file into memory, never to disk. Its fields may come before or after the file. */
export async function readForm(request: FastifyRequest, fileField: string, maxBytes: number): Promise<Form> {
  const form: Form = { fields: new Map(), file: null };
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes } })) {
      if (part.type === 'field') form.fields.set(part.fieldname, part.value);
      else if (part.fieldname === fileField) form.file = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal('too-large', 'too_large', `The picture is larger than ${maxBytes / 2 ** 20} MB.`);
    }
    throw new Refusal('invalid', 'invalid', `Send a multipart form with one file, named ${fileField}.`);
  }
  return form;
}
