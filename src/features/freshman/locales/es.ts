import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Primer año',
  welcome: '¡Hola, {{name}}!',
  remaining_one: 'Te queda {{count}} paso',
  remaining_other: 'Te quedan {{count}} pasos',
  allDone: 'Todo listo',
  checklist: 'Lista',
  checklistNote: 'Son sugerencias de Nextbell. Sigue también las instrucciones oficiales.',
  step: {
    fees: 'Paga la matrícula',
    mail: 'Prueba tu correo académico',
    timetable: 'Revisa tu horario',
    rooms: 'Encuentra tus aulas',
    wifi: 'Conéctate al Wi-Fi',
    reminders: 'Activa los recordatorios',
  },
  sendTestMail: 'Envíate un correo',
  dates: {
    title: 'Fechas clave',
    orientation: 'Bienvenida',
    classesStart: 'Inicio de clases',
    midterms: 'Parciales',
    inDays_one: 'En {{count}} día',
    inDays_other: 'En {{count}} días',
  },
  guides: 'Tu primera semana',
  guide: {
    rooms: {
      title: 'Los números de aula',
      body: 'G313 es el edificio G, piso 3. Una B como segunda letra (CB105) indica el sótano.',
    },
    campuses: {
      title: 'Dos campus',
      body: 'Bo’ai y Tianmu están a 9 km y ambos tienen edificios A, B y C. Comprueba el campus antes de salir.',
    },
    courses: {
      title: 'Elegir materias',
      body: 'La matrícula tiene dos fases y luego altas y bajas manuales. Prueba antes cada materia en tu horario para ver cruces.',
    },
    term: {
      title: 'Así es un semestre',
      body: 'Los finales son en la semana 16 y siguen dos semanas flexibles. Los docentes pueden mover sus exámenes.',
    },
    support: {
      title: 'Alguien con quien hablar',
      body: 'El centro de orientación es gratis en ambos campus. Llama para pedir cita.',
    },
  },
  closed: 'Para nuevos estudiantes',
  closedHint: 'Esta sección se abre en las primeras semanas del primer año.',
  exploreCampus: 'Explorar el campus',
};
