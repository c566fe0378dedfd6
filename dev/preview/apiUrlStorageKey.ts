/** A value under this key overrides the API's address, so that one export serves every test server. */
export const API_URL_STORAGE_KEY = 'dev.apiUrl'
