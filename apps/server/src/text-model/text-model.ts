export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

export interface ModelRequest {
  /** A waiting student's tutor request goes ahead of deck generation. */
  purpose: 'tutor' | 'generate';
  messages: ChatMessage[];
  maxTokens: number;
  temperature?: number;
  /** Constrains the reply to JSON of this shape. */
  jsonSchema?: Record<string, unknown>;
  signal?: AbortSignal;
  onText?: (piece: string) => void;
}

export interface ModelReply {
  text: string;
  /** The reply hit `maxTokens` and may end in the middle of a sentence or of its JSON. */
  cutOff: boolean;
}

export interface ModelStatus {
  state: 'ready' | 'loading' | 'unavailable';
  /** From 0 to 1 while the model's file downloads. */
  downloaded?: number;
}

export interface TextModel {
  status(): ModelStatus;
  /** How long a prompt can be for the reply to start well within the deadline. */
  promptBudgetChars(): number;
  /** Rejects with a `ModelError`, or with the signal's reason when the caller aborts. */
  complete(request: ModelRequest): Promise<ModelReply>;
  close(): Promise<void>;
}

export class ModelError extends Error {
  constructor(
    readonly reason: 'busy' | 'timeout' | 'unavailable',
    options?: ErrorOptions,
  ) {
    super(`The model failed: ${reason}`, options);
  }
}
