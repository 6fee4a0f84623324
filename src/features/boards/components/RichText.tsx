import type { TextSpan } from '@nextbell/contract/article';
import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { useContact } from '@/shared/navigation/useContact';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useTranslatedSpans } from '@/shared/translation/useTranslatedSpans';

export function RichText({
  spans,
  ...textProps
}: { spans: TextSpan[] } & ComponentProps<typeof Text>): ReactNode {
  const styles = useStyles();
  const displaySpans = useTranslatedSpans(spans);
  const openUrl = useOpenUrl();
  const { openContactUrl } = useContact();
  const openLink = (url: string): void =>
    url.startsWith('http') ? openUrl(url) : openContactUrl(url);

  return (
    <Text selectable {...textProps}>
      {displaySpans.map(({ text, isBold, url }, index) => (
        // Unlike `Text`, the native component inherits its parent's typography.
        <NativeText
          key={index}
          role={url ? 'link' : undefined}
          onPress={url ? () => openLink(url) : undefined}
          style={[isBold && styles.bold, url !== null && styles.link]}
        >
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createStyles(({ tones }) => ({
  bold: { fontWeight: '700' },
  link: { color: tones.accent.ink, textDecorationLine: 'underline' },
}));
