import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import logins from '../../logins.json';
import type { SchoolContext } from '../module';
import { defineStateSlice, type SchoolState } from '../state';

export interface MockLoan {
  bookId: string;
  loanDate: string;
  dueDate: string;
  renewalCount: number;
  /** Shown in the list instead of a checkbox. */
  blockReason?: string;
}

export interface MockHold {
  bookId: string;
  placedDate: string;
  collectByDate?: string;
  isExpired?: boolean;
}

export interface Patron {
  password: string;
  loans: MockLoan[];
  holds: MockHold[];
  history: { bookId: string; loanDate: string; returnDate: string }[];
  feesDue: number;
}

/** Set through `POST /control/library`. */
export interface LibraryConfig {
  /** `lost` applies a write and drops the connection. `ignored` reports a write that it skipped. */
  writeFault: 'none' | 'lost' | 'ignored';
  /** Whether the hold link returns a form instead of placing the hold. */
  hasHoldForm: boolean;
}

function createThirdYearData(): Partial<Patron> {
  return {
    loans: [
      { bookId: '1006', loanDate: '2026-09-23', dueDate: '2026-10-23', renewalCount: 0 },
      {
        bookId: '1007',
        loanDate: '2026-09-26',
        dueDate: '2026-10-24',
        renewalCount: 0,
        blockReason: '此書已有他人預約',
      },
      { bookId: '1008', loanDate: '2026-09-08', dueDate: '2026-11-12', renewalCount: 2 },
    ],
    holds: [
      { bookId: '1009', placedDate: '2026-10-06', collectByDate: '2026-10-27' },
      { bookId: '1010', placedDate: '2026-10-15' },
    ],
    history: [
      { bookId: '1001', loanDate: '2026-09-15', returnDate: '2026-10-12' },
      { bookId: '1005', loanDate: '2026-09-09', returnDate: '2026-09-30' },
      { bookId: '1002', loanDate: '2026-05-04', returnDate: '2026-06-01' },
      { bookId: '1012', loanDate: '2026-03-10', returnDate: '2026-03-31' },
    ],
  };
}

/** An overdue loan, more loans than fit one page, an expired hold and a fine. */
function createEdgeCaseData(): Partial<Patron> {
  return {
    feesDue: 1250,
    loans: [
      {
        bookId: '1011',
        loanDate: '2026-09-14',
        dueDate: '2026-10-14',
        renewalCount: 0,
        blockReason: '已逾期',
      },
      ...Array.from({ length: 12 }, (_, index) => ({
        bookId: String(1012 + index),
        loanDate: '2026-10-12',
        dueDate: '2026-11-11',
        renewalCount: 0,
      })),
    ],
    holds: [
      { bookId: '1010', placedDate: '2026-09-10', collectByDate: '2026-10-02', isExpired: true },
    ],
  };
}

export const getPatrons = defineStateSlice(() => {
  const dataByLoginIndex = [createThirdYearData(), {}, createEdgeCaseData()];
  return new Map<string, Patron>(
    logins.map(({ studentId, libraryPassword }, index) => [
      studentId,
      {
        password: libraryPassword,
        loans: [],
        holds: [],
        history: [],
        feesDue: 0,
        ...dataByLoginIndex[index],
      },
    ]),
  );
});

export const getLibraryConfig = defineStateSlice<LibraryConfig>(() => ({
  writeFault: 'none',
  hasHoldForm: false,
}));

export function isPasswordValid(state: SchoolState, studentId: string, password: unknown): boolean {
  const patron = getPatrons(state).get(studentId);
  return patron !== undefined && patron.password === password;
}

/** Runs `applyWrite` under the configured `writeFault`. */
export function handleWrite(
  context: SchoolContext,
  applyWrite: () => Response,
  successResponse: Response,
): Response {
  const { writeFault } = getLibraryConfig(context.var.state);
  if (writeFault === 'ignored') return successResponse;
  const response = applyWrite();
  if (writeFault === 'none') return response;
  context.env.outgoing.destroy();
  return RESPONSE_ALREADY_SENT;
}
