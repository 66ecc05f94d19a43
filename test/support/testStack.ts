import { addressesFrom, firstPortSetting } from '../../dev/addresses';

// Beside the ports of `npm run dev`, so that tests never touch its data.
export const testStack = addressesFrom(firstPortSetting() + 10);
