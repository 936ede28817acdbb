import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';

/** Model servers read text such as `<|im_end|>` and `[img-0]` as control tokens. */
const CONTROL_TOKEN_DELIMITERS = /[<>[\]]/g;

/** Subword tokenizers average about 4 on English; the margin also covers the chat template. */
const MIN_CHARACTERS_PER_TOKEN = 2.5;

export interface Prompt {
  /** Written by us; never contains text from a request. */
  instructions: string;
  /** Everything that comes from the request. The model receives it as JSON, in its own message. */
  data: Record<string, string | number | string[]>;
  photos?: Buffer[];
}

/** An upper bound. The request's data can be in any script, so it counts one token a byte. */
export function getMaxTextTokenCount({ instructions, data }: Prompt): number {
  return instructions.length / MIN_CHARACTERS_PER_TOKEN + Buffer.byteLength(JSON.stringify(data));
}

export function createMessages(prompt: Prompt): ChatCompletionMessageParam[] {
  const photoParts = (prompt.photos ?? []).map((photo) => ({
    type: 'image_url' as const,
    image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` },
  }));
  const text = JSON.stringify(prompt.data, (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(CONTROL_TOKEN_DELIMITERS, ' ') : value,
  );
  return [
    { role: 'system', content: prompt.instructions },
    { role: 'user', content: [...photoParts, { type: 'text', text }] },
  ];
}
