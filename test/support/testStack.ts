import { addressesFrom, firstPortSetting, SERVICES } from '../../dev/addresses';

// Beside the ports of `npm run dev`, so that tests never touch its data.
export const testStack = addressesFrom(firstPortSetting() + SERVICES.length);
