import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isBagOpen } from '../../domain/bag/bag';
import type { BagSummary } from '../../domain/bag/bagInventory';
import { formatRoastAge } from '../../domain/bag/roastAge';
import { formatDate } from '../../domain/values/dates';
import { formatCount } from '../../domain/values/text';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BagThumbnail } from './BagThumbnail';
import { RemainingAmountBar } from './RemainingAmountBar';

const THUMBNAIL_TO_WINDOW_WIDTH_RATIO = 0.25;
const NARROW_THUMBNAIL_SIZE = 60;

interface BagCardProps {
  summary: BagSummary;
  today: Date;
  onPress: () => void;
  onQuickLog: () => void;
}

export function BagCard({ summary, today, onPress, onQuickLog }: BagCardProps): ReactElement {
  const { bag, remaining, brewCount } = summary;
  const { width } = useWindowDimensions();
  const thumbnailSize = useIsNarrowWindow()
    ? NARROW_THUMBNAIL_SIZE
    : width * THUMBNAIL_TO_WINDOW_WIDTH_RATIO;
  const ageText =
    bag.finishedAt === null
      ? formatRoastAge(bag.roastDate, today)
      : `Finished ${formatDate(bag.finishedAt)}`;

  return (
    <Card padding="small" className="mb-3 flex-row items-center gap-3">
      <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-3">
        <BagThumbnail bag={bag} size={thumbnailSize} />
        <View className="flex-1 gap-1.5">
          <View>
            <Typography variant="heading" numberOfLines={2}>
              {bag.beanName}
            </Typography>
            <Typography variant="caption" tone="textMuted" numberOfLines={1}>
              {bag.roasterName}
            </Typography>
            {ageText !== null && (
              <Typography variant="caption" tone="textMuted">
                {ageText}
              </Typography>
            )}
          </View>
          {isBagOpen(bag) && remaining ? (
            <RemainingAmountBar coffee={bag} remaining={remaining} />
          ) : (
            <Typography variant="captionStrong">{formatCount(brewCount, 'brew')}</Typography>
          )}
        </View>
      </Touchable>
      {isBagOpen(bag) && (
        <IconButton
          variant="accentMuted"
          icon={Zap}
          label={`Quick Log ${bag.beanName}`}
          onPress={onQuickLog}
        />
      )}
    </Card>
  );
}
