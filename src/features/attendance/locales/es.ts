import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Asistencia',
  view: {
    courses: 'Materias',
    records: 'Registro',
    allTerms: 'Historial',
  },
  absences: 'Faltas',
  absencesLeft_one: 'Queda {{count}} falta',
  absencesLeft_other: 'Quedan {{count}} faltas',
  overLimit_one: '{{count}} falta de más',
  overLimit_other: '{{count}} faltas de más',
  left: 'Margen: {{periods}}',
  over: '{{periods}} de más',
  unit: {
    left: 'de margen',
    over: 'de más',
  },
  used: 'Faltas: {{used}} de {{limit}} permitidas',
  ofLimit: 'de {{limit}}',
  nearLimit: 'Cerca del límite',
  talkToTeacher: 'Habla con tu docente',
  allClear: 'Todo bien',
  noLimit: 'Sin límite',
  byCourse: 'Faltas restantes',
  ambiguous: '{{periods}} quizá de una materia solapada',
  unmatched_one: '{{count}} falta no coincide con tu horario',
  unmatched_other: '{{count}} faltas no coinciden con tu horario',
  method:
    'Se cuenta por periodos. El límite es créditos × {{weeks}} semanas ÷ 3; en materias sin créditos se usan los periodos semanales. No cuentan retrasos ni permisos. Tu docente puede exigir más.',
  periods_one: 'Periodo {{periods}}',
  periods_other: 'Periodos {{periods}}',
  kind: {
    absent: 'Falta',
    late: 'Retraso',
    leave: 'Permiso',
  },
  periodsOfKind: {
    absent: 'Faltas',
    late: 'Retrasos',
    leave: 'Con permiso',
  },
  noClass: 'No está en tu horario',
  leaveRequested: 'Permiso pedido',
  skippedRows_one: 'No se pudo leer {{count}} fila de la página oficial',
  skippedRows_other: 'No se pudieron leer {{count}} filas de la página oficial',
  nothingOnRecord: 'Sin registros',
  noCourses: {
    title: 'Aún no hay límites',
    message: 'Aparecen cuando el semestre tiene fechas y clases.',
  },
  clean: {
    title: 'Asistencia perfecta',
    message: 'No constan faltas, retrasos ni permisos este semestre.',
  },
  military: 'Servicio militar',
  conduct: {
    title: 'Méritos y sanciones',
    commendation: 'Mención',
    minorMerit: 'Mérito menor',
    majorMerit: 'Mérito mayor',
    reprimand: 'Amonestación',
    minorDemerit: 'Sanción leve',
    majorDemerit: 'Sanción grave',
  },
};
