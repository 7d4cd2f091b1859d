import { PhotoScreen } from './PhotoScreen.js';

export const photosRoutes = {
  Photo: () => PhotoScreen,
};
