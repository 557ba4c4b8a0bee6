import * as Location from 'expo-location';

export const isLocationAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

/** Null when permission is denied or there is no fix. Indoors it can take minutes, so nothing waits for it. */
export async function findPosition() {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
