import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';

interface Fact extends Pick<ListRowProps, 'icon' | 'tone' | 'onPress'> {
  label: string;
  /** A fact without a value is omitted. */
  value: string | null;
}

export function FactRows({ facts }: { facts: Fact[] }): ReactNode {
  const rows = facts.flatMap(({ label, value, ...rowProps }) =>
    value ? [<ListRow key={label} title={value} subtitle={label} {...rowProps} />] : [],
  );
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
