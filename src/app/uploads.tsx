export { UploadsScreen as default } from '@features/Uploads/UploadsScreen'
