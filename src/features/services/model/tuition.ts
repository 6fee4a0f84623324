import { parseAmount, parseDecimal } from './parseInput';

export const FIRST_BILL_FIELDS = ['tuition', 'fees', 'extras', 'reduction'] as const;
export const SECOND_BILL_FIELDS = ['creditFee', 'credits'] as const;
const FIELDS = [...FIRST_BILL_FIELDS, ...SECOND_BILL_FIELDS];

export type TuitionField = (typeof FIELDS)[number];
export type TuitionInputs = Partial<Record<TuitionField, string>>;

interface TuitionBills {
  firstBill: number;
  secondBill: number;
  total: number;
}

/** Zero for a blank field, and null for an invalid one. */
export function parseTuitionField(field: TuitionField, text = ''): number | null {
  if (!text.trim()) return 0;
  return field === 'credits' ? parseDecimal(text) : parseAmount(text);
}

/** Null if any field is invalid. A reduction beyond the first bill comes off the second. */
export function calculateTuition(inputs: TuitionInputs): TuitionBills | null {
  if (FIELDS.some(field => parseTuitionField(field, inputs[field]) === null)) return null;
  const getValue = (field: TuitionField): number => parseTuitionField(field, inputs[field]) ?? 0;

  const firstBalance =
    getValue('tuition') + getValue('fees') + getValue('extras') - getValue('reduction');
  const creditFees = Math.round(getValue('creditFee') * getValue('credits'));
  const firstBill = Math.max(0, firstBalance);
  const total = Math.max(0, firstBalance + creditFees);
  return { firstBill, secondBill: total - firstBill, total };
}
