import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListGroup, ListRow, toast } from '../../../components';
import { useFormat } from '../../../locales/format';
import type { DoorScans, Scan } from '../../../services/door/scans';
import { SCAN_LOOKS } from './scanLooks';
import { useScanText } from './useScanText';

export function RecentScans({
  scans,
  timeZone,
}: {
  scans: DoorScans;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation(['door', 'common']);
  const format = useFormat();
  const scanText = useScanText(timeZone);
  if (scans.recent.length === 0) return null;

  const titleOf = (scan: Scan): string =>
    scan.outcome === 'admitted' && scan.ticket?.checkedInAt
      ? t('checkedInAt', { time: format.time(scan.ticket.checkedInAt, timeZone) })
      : scanText.formatTitle(scan);
  const actionFor = ({ outcome, ticket, presented }: Scan): ReactNode => {
    if (outcome === 'failed')
      return (
        <Button
          look="link"
          className="-mr-4"
          label={t('common:retry')}
          onPress={() => scans.check(presented)}
        />
      );
    if (outcome !== 'admitted' || !ticket) return undefined;
    return (
      <Button
        look="link"
        className="-mr-4"
        label={t('undo')}
        onPress={() => scans.undo(ticket).catch(toast.refusal)}
      />
    );
  };

  return (
    <ListGroup>
      {scans.recent.map((scan) => (
        <ListRow
          key={scan.key}
          leading={
            <Icon name={SCAN_LOOKS[scan.outcome].icon} tone={SCAN_LOOKS[scan.outcome].tone} />
          }
          title={titleOf(scan)}
          subtitle={
            scan.ticket
              ? `${scan.ticket.holderName} · ${scanText.formatTicket(scan.ticket)}`
              : undefined
          }
          trailing={actionFor(scan)}
        />
      ))}
    </ListGroup>
  );
}
