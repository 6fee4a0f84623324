import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Materia',
  tabs: {
    info: 'Info',
    syllabus: 'Temario',
    folder: 'Carpeta',
    tasks: 'Tareas',
  },
  nextClass: 'Próxima clase',
  listedRoom: 'Aula oficial: {{room}}',
  estimate: 'Estimación',
  notices: 'Avisos relacionados',
  choose: 'Elige una materia',
  notFound: 'Esa materia no está en tu horario',
  syllabus: {
    objectives: 'Objetivos',
    grading: 'Evaluación',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: 'Parcial',
      final: 'Final',
      homework: 'Trabajos',
      quizzes: 'Pruebas',
      attendance: 'Asistencia',
      coursework: 'Trabajo en clase',
    },
    weeklyPlan: 'Plan semanal',
    thisWeek: 'Esta semana',
    officeHours: 'Tutorías: {{hours}}',
    unpublished: 'Aún no hay temario',
    unpublishedMessage: 'Tu docente no lo ha publicado. Desliza abajo para actualizar.',
    textbooks: {
      title: 'Libros',
      count_one: '{{count}} libro',
      count_other: '{{count}} libros',
      required: 'Lectura obligatoria',
      furtherReading: 'Lectura adicional',
      syllabusesRead: '{{readCount}} de {{totalCount}} temarios leídos',
      byCourse: 'Por materia',
      none: 'No constan libros',
    },
  },
};
