import * as z from 'zod';

const contentPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('image_url'), image_url: z.object({ url: z.string() }) }),
]);

const bodySchema = z.object({
  messages: z.tuple([
    z.object({ role: z.literal('system'), content: z.string() }),
    z.object({ role: z.literal('user'), content: z.array(contentPartSchema) }),
  ]),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }).optional(),
});

export interface CompletionRequest {
  /** The name of the reply's JSON schema. Absent when the API only counts tokens. */
  taskName?: string;
  instructions: string;
  userText: string;
  photoUrls: string[];
}

export function parseCompletionRequest(body: unknown): CompletionRequest {
  const { messages, response_format: responseFormat } = bodySchema.parse(body);
  const [{ content: instructions }, { content: parts }] = messages;
  return {
    taskName: responseFormat?.json_schema.name,
    instructions,
    userText: parts.map((part) => (part.type === 'text' ? part.text : '')).join(''),
    photoUrls: parts.flatMap((part) => (part.type === 'image_url' ? [part.image_url.url] : [])),
  };
}
