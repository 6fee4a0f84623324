import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Mi carrera',
  call: 'Llamar',
  email: 'Correo',
  website: 'Web',
  schoolWebsite: 'Web oficial',
  news: 'Avisos del departamento',
  noNews: 'No hay avisos',
  faculty: 'Docentes',
  myTeachers: 'Mis docentes',
  otherTeachers: 'Mis otros docentes',
  portal: 'Portal del departamento',
  tool: {
    rooms: 'Reservar sala',
    lockers: 'Casilleros',
    repairs: 'Averías',
  },
  advisor: {
    title: 'Mi tutor',
    choose: 'Elige a tu tutor',
    change: 'Cambiar',
    reset: 'No elegir',
  },
  teacher: {
    title: 'Docente',
    choose: 'Elige un docente',
    office: 'Oficina',
    officeHours: 'Tutorías',
    syllabusHours: 'Tutorías, según el temario',
    timetable: 'Ver horario',
    courses: 'Te enseña',
    noContact: 'Sin datos de contacto',
    noContactHint: 'Mira el temario o pregunta en el departamento.',
  },
};
