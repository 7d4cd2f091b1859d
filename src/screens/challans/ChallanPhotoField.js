export { PhotosField as ChallanPhotoField } from '../photos/PhotosField.js';
