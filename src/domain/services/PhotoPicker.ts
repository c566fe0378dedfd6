export type PhotoSource = 'camera' | 'gallery'

/** `uri` is a temporary, upright JPEG without metadata. */
export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'canceled' } | { status: 'denied' }

export type PhotoPicker = {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>
  /** Resolves, once, to the photo of a `pickPhoto` call during which Android ended the app; otherwise to 'canceled'. */
  recoverPhoto: () => Promise<PhotoPickResult>
}
