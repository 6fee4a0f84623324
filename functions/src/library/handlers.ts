import { AppError, getErrorCode } from '@nextbell/contract';
import {
  cancelHoldCall,
  changeLibraryPasswordCall,
  getLibraryAccountCall,
  getLoanHistoryCall,
  placeHoldCall,
  renewLoansCall,
} from '@nextbell/contract/libraryAccount';
import { getBookCall, lookUpIsbnsCall, searchCatalogCall } from '@nextbell/contract/libraryCatalog';
import { logInToLibraryCall } from '@nextbell/contract/librarySession';
import {
  bookRoomCall,
  cancelBookingCall,
  extendBookingCall,
  listBookingsCall,
  listStudyRoomsCall,
} from '@nextbell/contract/roomBooking';
import createLimiter from 'p-limit';
import { runRateLimitedLogin } from '../auth/rateLimit';
import { deriveUid, sealSession } from '../auth/sealing';
import { defineHandler, type Handler } from '../handler';
import { fetchAccount, fetchLoanHistory } from './account';
import { bookRoom, cancelBooking, extendBooking, fetchBookings } from './bookings';
import { findBookByIsbn, loadBook, loadSearchPage } from './catalog';
import { cancelHold, placeHold, renewLoans } from './circulation';
import { logInToLibrary } from './login';
import { changePassword } from './password';
import { defineLibraryHandler } from './session';
import { fetchStudyRooms } from './studyRooms';

const MAX_CONCURRENT_LOOKUP_COUNT = 4;
const limitLookups = createLimiter(MAX_CONCURRENT_LOOKUP_COUNT);

const loginHandler = defineHandler(
  logInToLibraryCall,
  async ({ system, credentials }, { settings, uid, callerAddress }) => {
    // Otherwise a student could guess at, and lock, another student's library account.
    if (uid === null || uid !== deriveUid(settings, credentials.studentId)) {
      throw new AppError('unauthenticated', 'credentials.studentId does not match the caller', {
        isPasswordUnsent: true,
      });
    }
    const session = await runRateLimitedLogin(`library/${uid}`, callerAddress, () =>
      logInToLibrary(settings, system, credentials),
    );
    return { sealedSession: await sealSession(settings, uid, session.serialize()) };
  },
);

export const libraryHandlers: Handler[] = [
  loginHandler,
  defineHandler(searchCatalogCall, (search, { settings }) => loadSearchPage(settings, search)),
  defineHandler(getBookCall, ({ bookId }, { settings }) => loadBook(settings, bookId)),
  defineHandler(lookUpIsbnsCall, ({ isbns }, { settings, logFailure }) =>
    limitLookups.map(isbns, async isbn => {
      try {
        return { book: await findBookByIsbn(settings, isbn) };
      } catch (error) {
        logFailure(lookUpIsbnsCall.name, getErrorCode(error));
        return { errorCode: getErrorCode(error) };
      }
    }),
  ),

  defineLibraryHandler(getLibraryAccountCall, fetchAccount),
  defineLibraryHandler(getLoanHistoryCall, fetchLoanHistory),
  defineLibraryHandler(renewLoansCall, (session, { loans }) => renewLoans(session, loans)),
  defineLibraryHandler(placeHoldCall, placeHold),
  defineLibraryHandler(cancelHoldCall, (session, { holdId }) => cancelHold(session, holdId)),
  defineLibraryHandler(changeLibraryPasswordCall, changePassword),

  defineLibraryHandler(listStudyRoomsCall, (session, { date }) => fetchStudyRooms(session, date)),
  defineLibraryHandler(listBookingsCall, fetchBookings),
  defineLibraryHandler(bookRoomCall, bookRoom),
  defineLibraryHandler(extendBookingCall, extendBooking),
  defineLibraryHandler(cancelBookingCall, (session, { bookingId }) =>
    cancelBooking(session, bookingId),
  ),
];
