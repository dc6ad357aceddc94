import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isBagOpen } from '../../domain/bag/bag';
import { formatRemainingWeight } from '../../domain/bag/bagInventory';
import { formatRoastAge } from '../../domain/bag/roastAge';
import { formatQuickLogTemplate, type QuickLogPage } from '../../domain/logbook/quickLog';
import { attachUnits, joinDetails } from '../../domain/values/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { BagArtwork } from '../coffee/BagArtwork';
import { Typography } from '../Typography';

interface QuickLogCardProps {
  page: QuickLogPage;
  overline: string;
  today: Date;
  onLog: () => void;
  onScan: () => void;
}

export function QuickLogCard({
  page,
  overline,
  today,
  onLog,
  onScan,
}: QuickLogCardProps): ReactElement {
  const { bag, remaining } = page.summary;
  const bagStatus = isBagOpen(bag)
    ? joinDetails([formatRoastAge(bag.roastDate, today), formatRemainingWeight(remaining)])
    : 'Finished bag';

  return (
    <Card variant="inverse" className="grow justify-between gap-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Typography variant="overline" tone="onInverseMuted">
            {overline}
          </Typography>
          <Typography variant="title" tone="onInverse" numberOfLines={2}>
            {bag.beanName}
          </Typography>
          <Typography variant="caption" tone="onInverseMuted">
            {attachUnits(formatQuickLogTemplate(page.template))}
          </Typography>
          <Typography variant="caption" tone="onInverseMuted" numberOfLines={2}>
            {bagStatus || bag.roasterName}
          </Typography>
        </View>
        <View className="-my-1 rotate-6">
          <BagArtwork coffee={bag} height={92} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Quick Log"
          icon={Zap}
          variant="onInverse"
          onPress={onLog}
          className="grow-[9]"
        />
        <Button
          label="Scan"
          icon={ScanLine}
          variant="onInverseMuted"
          onPress={onScan}
          className="grow"
        />
      </View>
    </Card>
  );
}
