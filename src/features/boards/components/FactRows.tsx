import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';

interface Fact extends Pick<ListRowProps, 'icon' | 'tone' | 'onPress'> {
  label: string;
  /** A fact without a value is omitted. */
  value: string | null;
}

function FactRow({ title, ...rowProps }: ListRowProps): ReactNode {
  return <ListRow title={useTranslatedText(title)} {...rowProps} />;
}

export function FactRows({ facts }: { facts: Fact[] }): ReactNode {
  const rows = facts.flatMap(({ label, value, ...rowProps }) =>
    value ? [<FactRow key={label} title={value} subtitle={label} {...rowProps} />] : [],
  );
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
