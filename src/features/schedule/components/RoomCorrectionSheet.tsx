import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatRoomLabels } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { patchCourseOverride } from '../data/customizations';
import { getSlotKey } from '../model/customizeCourses';
import { formatSlots } from '../model/formatSlots';
import { typedTextSchema } from '../model/ownEntryForm';

/** One text per slot. An empty text keeps the school's room. */
const roomFormSchema = z.object({ roomTexts: z.array(typedTextSchema) });

interface RoomCorrectionSheetProps {
  schedule: Schedule;
  course: ScheduledCourse;
  onClose: () => void;
}

export function RoomCorrectionSheet({
  schedule,
  course,
  onClose,
}: RoomCorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const correctedRooms = course.slots.map(slot => slot.listedRooms && slot.rooms[0]);
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(roomFormSchema),
    defaultValues: { roomTexts: correctedRooms.map(room => room?.label ?? '') },
  });
  const { isDirty, isSubmitting } = formState;

  function saveRooms(roomTexts: string[]): Promise<void> {
    const entries = course.slots.flatMap((slot, index) => {
      const text = roomTexts[index] ?? '';
      // A label omits the campus, so parsing an unchanged one again could lose it.
      const room =
        text === correctedRooms[index]?.label
          ? correctedRooms[index]
          : parseRoom(text, slot.campusId ?? schedule.homeCampusId);
      return room ? [[getSlotKey(slot), room] as const] : [];
    });
    return patchCourseOverride(records, course, { roomBySlotKey: Object.fromEntries(entries) });
  }

  return (
    <Sheet title={t('schedule.course.correctRoom')} hasUnsavedInput={isDirty} onClose={onClose}>
      {closeSheet => (
        <>
          {course.slots.map((slot, index) => (
            <FormTextField
              key={getSlotKey(slot)}
              control={control}
              name={`roomTexts.${index}`}
              icon="location-outline"
              label={formatSlots(schedule, [slot])}
              placeholder={formatRoomLabels(slot.listedRooms ?? slot.rooms)}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ))}
          <Text color="quiet">{t('schedule.course.correctRoomHint')}</Text>
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            onPress={() =>
              runAction(handleSubmit(({ roomTexts }) => saveRooms(roomTexts).then(closeSheet))())
            }
          />
        </>
      )}
    </Sheet>
  );
}
