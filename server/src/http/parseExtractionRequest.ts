import { z } from 'zod';
import { imageRequestSchema, textRequestSchema, type ExtractionRequest } from '../../../contract';
import { RequestError } from '../RequestError';

const singleInputSchema = z
  .looseObject({})
  .refine(
    body => Object.hasOwn(body, 'text') !== Object.hasOwn(body, 'imageBase64'),
    'Expected exactly one of text and imageBase64',
  );

function parseBody<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new RequestError(
    issue.code === 'too_big' ? 'payload_too_large' : 'invalid_request',
    `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
}

/** Selects the schema first, because the error of a union does not name the invalid field. */
export function parseExtractionRequest(body: unknown): ExtractionRequest {
  return 'text' in parseBody(singleInputSchema, body)
    ? parseBody(textRequestSchema, body)
    : parseBody(imageRequestSchema, body);
}
