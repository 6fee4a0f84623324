import { useEffect, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';

/** Shows a link to the image until it has loaded, which it never does offline. */
export function ArticleImage({
  url,
  description,
}: {
  url: string;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [size, setSize] = useState<{ maxWidth: number; aspectRatio: number } | null>(null);
  const label = description || t('news.article.picture');

  useEffect(() => {
    Image.getSize(
      url,
      (width, height) =>
        setSize(height > 0 ? { maxWidth: width, aspectRatio: width / height } : null),
      () => setSize(null),
    );
  }, [url]);

  if (!size) {
    return (
      <RowGroup>
        <ListRow
          role="link"
          icon="image-outline"
          tone="neutral"
          title={label}
          onPress={() => openUrl(url)}
        />
      </RowGroup>
    );
  }
  return (
    <Touchable role="link" aria-label={label} onPress={() => openUrl(url)}>
      <Image source={{ uri: url }} style={{ ...size, width: '100%', borderRadius: RADIUS.field }} />
    </Touchable>
  );
}
