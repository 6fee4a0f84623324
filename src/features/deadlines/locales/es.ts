import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Plazos',
  viewLabel: 'Vista',
  views: {
    timeline: 'Agenda',
    term: 'Por semana',
  },
  filterLabel: 'Tipo',
  categories: {
    tasks: 'Tareas',
    exams: 'Exámenes',
    school: 'Académico',
    library: 'Biblioteca',
    activities: 'Eventos y empleo',
    notices: 'Avisos',
    other: 'Otros',
  },
  overdue: 'Vencido',
  thisWeek: 'Esta semana',
  nextWeek: 'Próxima semana',
  nothingDue: 'Nada pendiente',
  emptyMessage: 'Aquí verás tareas, exámenes, fechas académicas, préstamos y eventos que sigues.',
  heavy: 'Intensa',
  heavyWeeks_one: 'La semana {{weeks}} es intensa',
  heavyWeeks_other: 'Las semanas {{weeks}} son intensas',
  noHeavyWeeks: 'Sin semanas intensas',
  weeksAhead: 'Desde esta semana',
  weeksPast: 'Anteriores',
  examCount_one: '{{count}} examen',
  examCount_other: '{{count}} exámenes',
  taskCount_one: '{{count}} tarea',
  taskCount_other: '{{count}} tareas',
  otherCount_one: '{{count}} fecha más',
  otherCount_other: '{{count}} fechas más',
  reminder: {
    title: 'Plazos académicos',
    hint: 'La víspera a las 20:00',
    lastDay: 'Mañana es el último día',
  },
};
