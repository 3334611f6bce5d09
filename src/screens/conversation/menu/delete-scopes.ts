export const DELETE_SCOPE_LABELS = { everyone: 'Delete for everyone', me: 'Delete for me' };
export type DeleteScope = keyof typeof DELETE_SCOPE_LABELS;

export interface DeletePrompt {
  title: string;
  /** Says what will be lost. */
  message: string;
  scopes: DeleteScope[];
}

/** Resolves to null when the user cancels. */
export type PromptForDeleteScope = (prompt: DeletePrompt) => Promise<DeleteScope | null>;
