import { z } from 'zod';
import { MAX_IMAGE_BASE64_LENGTH, MAX_TEXT_LENGTH } from './limits';

/** The current time with the user's UTC offset. Anchors relative dates and dates without a year. */
const referenceTimeSchema = z.iso.datetime({ offset: true }).optional();

export const textRequestSchema = z.object({
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  imageBase64: z.never().optional(),
  referenceTime: referenceTimeSchema,
});

export const imageRequestSchema = z.object({
  text: z.never().optional(),
  imageBase64: z.base64().min(1).max(MAX_IMAGE_BASE64_LENGTH),
  mime: z.literal('image/jpeg'),
  referenceTime: referenceTimeSchema,
});

export const extractionRequestSchema = z.union([textRequestSchema, imageRequestSchema]);

export type ExtractionRequest = z.infer<typeof extractionRequestSchema>;
