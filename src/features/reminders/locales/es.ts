import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Recordatorios',
  next: 'Próximo recordatorio',
  later: 'Después',
  scheduled: 'Programados',
  nextAt: 'Próximo: {{time}}',
  noneScheduled: 'Nada programado',
  noneScheduledHint: 'Los recordatorios que actives saldrán aquí cuando se acerque algo.',
  permission: {
    off: 'Notificaciones desactivadas',
    allow: 'Activar recordatorios',
    reason: 'Recibe el aula antes de cada clase y entérate al momento si se suspende.',
  },
  inexact: {
    title: 'Pueden llegar tarde',
    message: 'Android puede retrasarlos si Nextbell no tiene permiso para alarmas y recordatorios.',
    action: 'Permitir hora exacta',
  },
  group: {
    classes: 'Clases',
    travel: 'Trayecto',
    summaries: 'Resúmenes',
    notices: 'Avisos oficiales',
  },
  leadTime: 'Antelación',
  morningTime: 'Por la mañana',
  eveningTime: 'Por la noche',
  needsCommute: 'Necesario para avisarte de cuándo salir',
  type: {
    class: {
      title: 'Antes de clase',
      description: 'Con aula y piso',
    },
    leaveHome: {
      title: 'Hora de salir de casa',
      description: '15 minutos antes si puede llover',
    },
    rainGear: {
      title: 'Paraguas',
      description: 'Si puede llover en tu trayecto',
    },
    morningDigest: {
      title: 'Resumen matinal',
      description: 'Clases y destacados del día',
    },
    tomorrowPreview: {
      title: 'Avance de mañana',
      description: 'La noche anterior',
    },
    sundayPreview: {
      title: 'Avance dominical',
      description: 'La próxima semana',
    },
    closure: {
      title: 'Suspensión de clases',
      description: 'Tifones y otros desastres',
    },
    cut: {
      title: 'Cortes de agua y luz',
      description: 'La noche anterior',
    },
    library: {
      title: 'Cierres de biblioteca',
      description: 'La noche anterior',
    },
  },
  message: {
    class: '{{course}} a las {{time}}',
    leave: 'Hora de salir',
    leaveEarly: 'Sal antes, puede llover',
    leaveBody: '{{course}} empieza a las {{time}}. El viaje dura aprox. {{duration}}.',
    morningDigest: 'Hoy: {{classes}}',
    tomorrowPreview: 'Mañana: {{classes}}',
    sundayPreview: 'Próxima semana: {{classes}}',
    classCount_one: '{{count}} clase',
    classCount_other: '{{count}} clases',
    noClasses: 'sin clases',
    firstClass: 'Primera: {{weekday}} {{line}}',
  },
};
