import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Casa y trayecto',
  homeSet: 'Casa guardada',
  homeUnset: '¿Dónde vives?',
  homeReason:
    'Guárdala estando en casa y Nextbell calcula cuándo salir. La ubicación nunca sale de este teléfono.',
  useLocation: 'Usar mi ubicación actual',
  removeHome: 'Quitar casa',
  homeRemoved: 'Casa eliminada',
  denied: 'Nextbell no tiene acceso a tu ubicación. Puedes elegir una duración abajo.',
  enableLocation: 'Activar ubicación',
  unavailable: 'No se encontró tu ubicación. Reintenta o elige una duración abajo.',
  travelTime: 'Tiempo desde casa',
  travelHint: 'Se estima solo por distancia. Si sabes cuánto tardas, elígelo.',
  estimated: 'Aprox. {{duration}}',
  notSet: 'Sin definir',
  tooFar: 'Muy lejos para estimar',
};
