export type DraftRepository<Draft> = {
  listDrafts: () => Draft[]
  removeDraft: (draftId: string) => void
  saveDraft: (draft: Draft) => void
}
