import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useIsOnline } from '../../../provider/online';
import type { Scan } from '../../../services/door/scans';
import { SCAN_LOOKS } from './scanLooks';
import { useScanText } from './useScanText';

const LONGEST_LARGE_TITLE = 13;

/** The last scan's result, to be read at arm's length. */
export function ScanVerdict({ scan, timeZone }: { scan?: Scan; timeZone: string }): ReactNode {
  const { t } = useTranslation('door');
  const scanText = useScanText(timeZone);
  const idleState = useIsOnline() ? 'ready' : 'offline';
  const { fill, ink, icon } = SCAN_LOOKS[scan?.outcome ?? idleState];
  const title = scan ? scanText.formatTitle(scan) : t(`outcome.${idleState}`);
  const detail = scan ? scanText.formatDetail(scan) : t(`advice.${idleState}`);
  return (
    <View
      role="status"
      aria-live="assertive"
      className={`min-h-28 flex-row items-center gap-4 rounded-card px-5 py-3 ${fill}`}
    >
      <Icon name={icon} size={46} tone={ink} />
      <View className="flex-1">
        <Text variant={title.length > LONGEST_LARGE_TITLE ? 'section' : 'title'} tone={ink}>
          {title}
        </Text>
        {detail ? <Text tone={ink}>{detail}</Text> : null}
        {scan?.ticket && (
          <Text variant="strong" tone={ink}>
            {scan.ticket.holderName}
          </Text>
        )}
      </View>
    </View>
  );
}
