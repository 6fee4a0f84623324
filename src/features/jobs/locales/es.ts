import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Empleo',
  detailTitle: 'Oferta',
  search: 'Buscar puesto o empresa',
  openCount_one: '{{count}} oferta',
  openCount_other: '{{count}} ofertas',
  fitFilter: 'En mis horas libres',
  fittingCount_one: '{{count}} compatible con tus clases',
  fittingCount_other: '{{count}} compatibles con tus clases',
  kindLabel: 'Tipo de empleo',
  kind: {
    partTime: 'Tiempo parcial',
    internship: 'Prácticas',
    fullTime: 'Tiempo completo',
  },
  fit: {
    fits: 'Encaja en tu horario',
    flexible: 'Horario flexible',
    clashes: 'Se cruza con una clase',
  },
  free: 'Estás libre',
  pay: 'Pago',
  hours: 'Horario',
  deadline: 'Fin del plazo',
  applyBy: 'Plazo: {{date}}',
  closed: 'Cerrada',
  keywordExample: 'p. ej., 實習, Python',
  empty: 'No hay ofertas',
  emptyHint: 'Toca la campana para enterarte de nuevas ofertas.',
  reminder: {
    title: 'Ofertas guardadas',
    description: 'Tres días y un día antes del cierre',
  },
  alert: {
    title: 'Alertas de empleo',
    description: 'Si coincide una oferta nueva',
  },
};
