import type { Club } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { PostCard, SaveButton, useOpenPost, type SavedPosts } from '@/features/boards';
import type { IconName } from '@/shared/design-system/Icon';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import type { Tone } from '@/shared/design-system/tokens';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { joinDetails, joinList, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { TranslatedText } from '@/shared/translation/TranslatedText';

const APPEARANCE_BY_CATEGORY: Record<Club['category'], { icon: IconName; tone: Tone }> = {
  music: { icon: 'musical-notes-outline', tone: 'purple' },
  sports: { icon: 'basketball-outline', tone: 'orange' },
  arts: { icon: 'color-palette-outline', tone: 'pink' },
  service: { icon: 'heart-outline', tone: 'green' },
  academic: { icon: 'bulb-outline', tone: 'blue' },
  other: { icon: 'people-outline', tone: 'teal' },
};

export function ClubRow({ club, saved }: { club: Club; saved: SavedPosts<Club> }): ReactNode {
  useTranslation();
  const { campuses } = useRuntime().campusData;
  const openPost = useOpenPost();
  const isLargeText = useIsLargeText();
  const details = joinDetails(
    joinList(club.campusIds.map(id => localizeText(campuses[id].name))),
    club.meetingTime,
  );
  return (
    <PostCard
      onPress={() => openPost(club)}
      accessory={<SaveButton post={club} saved={saved} />}
      header={
        <Row gap={12}>
          {!isLargeText && <IconTile {...APPEARANCE_BY_CATEGORY[club.category]} size="large" />}
          <Column isFlexible gap={2}>
            <TranslatedText variant="section">{club.title}</TranslatedText>
            {club.introduction !== null && (
              <TranslatedText color="soft" numberOfLines={2}>
                {club.introduction}
              </TranslatedText>
            )}
            {details !== '' && (
              <TranslatedText variant="caption" color="quiet">
                {details}
              </TranslatedText>
            )}
          </Column>
        </Row>
      }
    />
  );
}
