import type { SchoolModule } from '../module';
import { registerAccountPages } from './account';
import { PASSWORD_PATH, registerAccountWrites } from './accountWrites';
import { registerBookingSystem } from './booking';
import { EXTEND_OPERATION, getBookingStore } from './bookingOperations';
import { registerCatalog } from './catalog';
import { getLibraryConfig, getPatrons, type LibraryConfig, type Patron } from './state';

export const libraryModule: SchoolModule = {
  createSettings: schoolUrl => ({
    LIBRARY_URL: `${schoolUrl}/webpac/`,
    LIBRARY_PASSWORD_PATH: PASSWORD_PATH,
    BOOKING_URL: `${schoolUrl}/booking/`,
    BOOKING_EXTEND_OPERATION: EXTEND_OPERATION,
  }),

  registerRoutes(app) {
    registerCatalog(app);
    registerAccountPages(app);
    registerAccountWrites(app);
    registerBookingSystem(app);

    app.post('/control/library', async context => {
      const config = await context.req.json<Partial<LibraryConfig>>();
      return context.json(Object.assign(getLibraryConfig(context.var.state), config));
    });
    app.post('/control/library-patron', async context => {
      const { studentId, ...fields } = await context.req.json<Patron & { studentId: string }>();
      Object.assign(getPatrons(context.var.state).get(studentId) ?? {}, fields);
      return context.json({});
    });
    app.post('/control/library-booking', async context => {
      const store = getBookingStore(context.var.state);
      const booking = await context.req.json<(typeof store.bookings)[number]>();
      store.bookings.push({ ...booking, id: store.nextId++ });
      return context.json({});
    });
  },
};
