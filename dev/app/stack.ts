import Constants from 'expo-constants';
import { addressesFrom } from '../addresses';

// The app is served from the first of the ports, on a phone as in a browser.
const servedFrom = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);

export const stack = addressesFrom(Number(servedFrom.port), servedFrom.hostname);
