/** Paths are relative to the documents directory, whose absolute path changes with each iOS update of the app. */
export type PhotoStorage = {
  /** Does nothing when the file is absent. */
  deletePhoto: (photoPath: string) => void
  getPhotoUri: (photoPath: string) => string
  listPhotoPaths: () => string[]
  /** Resolves to a value that `FormData` accepts as a file, or to null when the file is absent. */
  readPhoto: (photoPath: string) => Promise<Blob | null>
  /** Copies the temporary file at `uri` and resolves to the copy's path. */
  savePhoto: (uri: string) => Promise<string>
}
