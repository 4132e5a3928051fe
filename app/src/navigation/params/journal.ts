export type JournalParams = {
  Journal: undefined;
  /** Without an id it starts a new text entry. With one it opens that entry, of either kind. */
  JournalEditor: { id: string } | undefined;
  NewVideoEntry: undefined;
};
