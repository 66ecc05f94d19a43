import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { Scan } from '../../../services/door/scans';
import { SCAN_LOOKS, useScanWords } from './scanLooks';

const LONGEST_LARGE_TITLE = 13;

/** The last scan's result, to be read at arm's length. */
export function ScanVerdict({ scan, timeZone }: { scan?: Scan; timeZone: string }): ReactNode {
  const { t } = useTranslation('door');
  const words = useScanWords(timeZone);
  const { fill, ink, icon } = SCAN_LOOKS[scan?.outcome ?? 'ready'];
  const title = scan ? words.title(scan) : t('outcome.ready');
  const detail = scan ? words.detail(scan) : t('advice.ready');
  return (
    <View
      role="status"
      aria-live="assertive"
      className={`min-h-24 flex-row items-center gap-4 rounded-card px-5 py-3 ${fill}`}
    >
      <Icon name={icon} size={46} tone={ink} />
      <View className="flex-1">
        <Text variant={title.length > LONGEST_LARGE_TITLE ? 'section' : 'title'} tone={ink}>
          {title}
        </Text>
        {detail ? <Text tone={ink}>{detail}</Text> : null}
      </View>
    </View>
  );
}
