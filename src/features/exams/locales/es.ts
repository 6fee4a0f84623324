import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Exámenes',
  myExams: 'Mis exámenes',
  add: 'Añadir examen',
  new: 'Nuevo examen',
  edit: 'Editar examen',
  next: 'Próximo examen',
  scope: 'Temas: {{summary}}',
  upcoming: 'Próximos',
  past: 'Pasados',
  removed: 'Quitados',
  origin: {
    expected: 'Previsto',
    syllabus: 'Según temario',
  },
  kind: {
    midterm: 'Parcial',
    final: 'Final',
    other: 'Examen',
  },
  named: {
    midterm: 'Parcial de {{course}}',
    final: 'Final de {{course}}',
  },
  dayUnit_one: 'día',
  dayUnit_other: 'días',
  now: 'Ahora',
  thisWeek: 'Esta semana',
  dayUnknown: '{{range}}, pregunta a tu docente',
  explanation:
    'Solo se publican las semanas de exámenes, así que Nextbell muestra tu hora de clase. Edita el examen cuando tu docente lo confirme.',
  noExam: 'Sin examen',
  remove: 'Quitar examen',
  removedToast: 'Examen quitado',
  restore: 'Restaurar {{title}}',
  reset: 'Deshacer cambios',
  resetToast: 'Examen previsto restaurado',
  empty: {
    title: 'Sin exámenes próximos',
    message: 'Añade una prueba para tener cuenta atrás y recordatorios.',
  },
  form: {
    title: 'Título',
    titleExample: 'Prueba 2',
    date: 'Fecha',
    starts: 'Inicio',
    ends: 'Fin',
    room: 'Aula',
    endBeforeStart: 'Debe terminar después de empezar',
  },
  reminders: {
    evening: 'La noche anterior',
    eveningHint: 'A las 20:00, con hora y aula',
    start: 'Antes de empezar',
    startHint: 'Una hora antes',
    startsAt: 'Empieza a las {{time}}',
  },
};
