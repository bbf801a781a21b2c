import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal, tooLarge } from './refusal';

const FORM_OVERHEAD_BYTES = 64 * 1024;

interface Upload {
  file: Buffer;
  fields: Record<string, unknown>;
}

export async function readUpload(request: FastifyRequest, limitBytes: number): Promise<Upload> {
  if (Number(request.headers['content-length']) > limitBytes + FORM_OVERHEAD_BYTES) {
    throw tooLarge(limitBytes);
  }
  if (!request.isMultipart()) throw invalidField('file', { kind: 'required' });
  const limits = { fileSize: limitBytes, files: 1, fields: 10, fieldSize: FORM_OVERHEAD_BYTES };
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge(limitBytes) : new Refusal('bad_request');
  }
  if (!file) throw invalidField('file', { kind: 'required' });
  return { file, fields: Object.fromEntries(fields) };
}
