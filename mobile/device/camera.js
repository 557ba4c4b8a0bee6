import * as ImagePicker from 'expo-image-picker';

const IMAGES = { mediaTypes: ['images'] };

const urisOf = (result) => (result?.assets ?? []).map((asset) => asset.uri);

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const takePhoto = async () => urisOf(await ImagePicker.launchCameraAsync(IMAGES));

export const choosePhotos = async (selectionLimit) =>
  urisOf(
    await ImagePicker.launchImageLibraryAsync({ ...IMAGES, allowsMultipleSelection: true, selectionLimit }),
  );

/** The photo that was taken when Android ended the app behind the camera. */
export const recoverPhotos = async () => urisOf(await ImagePicker.getPendingResultAsync());
