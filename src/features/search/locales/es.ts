import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  field: 'Materias, apuntes, aulas…',
  scope: 'Busca en lo guardado en este teléfono, aun sin conexión.',
  recent: 'Recientes',
  recentCleared: 'Búsquedas borradas',
  resultCount_one: '{{count}} resultado',
  resultCount_other: '{{count}} resultados',
  showMore: 'Ver más',
  noMatch: 'Sin resultados',
  noMatchHint: 'Prueba una palabra más corta o el nombre en chino o inglés.',
  groups: {
    features: 'Funciones',
    courses: 'Materias',
    tasks: 'Tareas',
    notes: 'Apuntes',
    teachers: 'Docentes',
    rooms: 'Aulas',
    news: 'Noticias',
    events: 'Eventos',
    places: 'Lugares',
  },
  features: {
    title: 'Funciones',
    field: 'Buscar funciones',
    shortcuts: 'Tus atajos',
    hint: 'Las funciones con estrella serán tus atajos en Hoy.',
    add: 'Añadir {{name}} a favoritos',
    remove: 'Quitar {{name}} de favoritos',
    categories: {
      classes: 'Clases',
      study: 'Para estudiar',
      records: 'Estudios',
      library: 'Biblioteca',
      places: 'Alrededores',
      campusLife: 'Vida estudiantil',
      app: 'Nextbell',
    },
  },
};
