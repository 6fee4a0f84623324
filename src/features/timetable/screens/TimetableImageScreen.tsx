import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { SharedFile } from '@/device/sharing';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { showToast } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import {
  buildColumns,
  countVisiblePeriods,
  listVisibleWeekdays,
} from '@/shared/design-system/weekGridLayout';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import { formatCourseLoad } from '@/shared/schedule/format';
import { getBellTimes, listVisibleCourses } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { useRecord } from '@/shared/storage/useRecord';
import { ActionFeedback } from '../components/ActionFeedback';
import { useTrialSchedule } from '../data/useTrialSchedule';
import { IMAGE_STYLE_IDS, imageStyles, type ImageStyleId } from '../images';
import { ImagePreview } from '../images/ImagePreview';
import type { TimetableImageProps } from '../images/parts';
import { formatTermSeason } from '../model/terms';
import { listPatternBlocks, type PatternBlock } from '../model/weeklyPattern';

const PIXELS_PER_POINT = 4;

function buildImageProps(
  schedule: Schedule,
  blocks: PatternBlock[],
  firstWeekday: number,
): TimetableImageProps {
  const usedWeekdays = blocks.map(block => block.weekday);
  return {
    title: formatTermSeason(schedule.termId),
    subtitle: joinDetails(
      schedule.termId,
      schedule.courses.length > 0 && formatCourseLoad(schedule.courses),
    ),
    columns: buildColumns(blocks, listVisibleWeekdays(usedWeekdays, firstWeekday)),
    bellTimes: getBellTimes(schedule, schedule.homeCampusId).slice(0, countVisiblePeriods(blocks)),
  };
}

function ImageEditor({
  schedule,
  trialSchedule,
}: {
  schedule: Schedule;
  trialSchedule: Schedule;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().device;
  const canvasRef = useRef<View>(null);
  const [styleId, setStyleId] = useState<ImageStyleId>('grid');
  const [showsRooms, setShowsRooms] = useState(true);
  const [showsTrialCourses, setShowsTrialCourses] = useState(schedule.courses.length === 0);
  const [isDenied, setIsDenied] = useState(false);
  const { isBusy, errorCode, submit } = useSubmission();

  // The image mounts after the first frame.
  const blocks = useIsScreenOpening()
    ? []
    : listPatternBlocks(schedule, showsTrialCourses ? trialSchedule : null, { showsRooms });
  const imageProps = buildImageProps(schedule, blocks, useRecord(firstWeekdayRecord));
  const { Image, getSize } = imageStyles[styleId];
  const size = getSize(imageProps);

  async function captureImage(): Promise<SharedFile> {
    if (!canvasRef.current) throw new Error('canvasRef is not attached');
    const base64 = await sharing.captureView(canvasRef.current, {
      width: size.width * PIXELS_PER_POINT,
      height: size.height * PIXELS_PER_POINT,
    });
    return { name: `timetable-${schedule.termId}-${styleId}.png`, mimeType: 'image/png', base64 };
  }

  async function saveImage(): Promise<void> {
    const result = await sharing.saveFile(await captureImage());
    setIsDenied(result === 'denied');
    if (result === 'saved') showToast({ message: t('timetable.image.saved') });
  }

  return (
    <>
      <Column gap={12}>
        <ImagePreview size={size} canvasRef={canvasRef}>
          <Deferred>
            <Image {...imageProps} />
          </Deferred>
        </ImagePreview>
        <ChipGroup
          label={t('timetable.image.style')}
          options={IMAGE_STYLE_IDS.map(id => ({
            value: id,
            label: t(`timetable.image.styles.${id}`),
          }))}
          value={styleId}
          onChange={setStyleId}
        />
        <RowGroup>
          <SwitchRow
            title={t('timetable.image.showRooms')}
            isChecked={showsRooms}
            onChange={setShowsRooms}
          />
          {trialSchedule.courses.length > 0 && (
            <SwitchRow
              title={t('timetable.showTrial')}
              isChecked={showsTrialCourses}
              onChange={setShowsTrialCourses}
            />
          )}
        </RowGroup>
      </Column>
      <Deferred>
        <ActionFeedback subject="image" isDenied={isDenied} errorCode={errorCode} />
        <Column gap={8}>
          <Button
            icon="download-outline"
            label={t('timetable.image.save')}
            isBusy={isBusy}
            onPress={() => submit(saveImage)}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={() => submit(async () => sharing.shareFiles([await captureImage()]))}
          />
        </Column>
      </Deferred>
    </>
  );
}

export function TimetableImageScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule(useTermParam());
  const trialSchedule = useTrialSchedule(schedule);
  const hasBlocks = [schedule, trialSchedule]
    .flatMap(listVisibleCourses)
    .some(course => course.slots.length > 0);

  return (
    <Screen title={t('timetable.image.title')}>
      <TimetableStatus schedule={schedule} />
      {hasBlocks && <ImageEditor schedule={schedule} trialSchedule={trialSchedule} />}
      {!hasBlocks && schedule.hasTimetable && (
        <EmptyState
          icon="image-outline"
          title={t('timetable.image.empty')}
          message={t('timetable.image.emptyMessage')}
        />
      )}
    </Screen>
  );
}
