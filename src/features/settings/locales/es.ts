import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Ajustes',
  student: 'Estudiante',
  profileUnavailable: 'No se pudo leer tu perfil académico.',
  display: 'Pantalla',
  appearance: {
    title: 'Aspecto',
    light: 'Claro',
    dark: 'Oscuro',
  },
  day: 'Tu día',
  about: 'Acerca de',
  version: 'Nextbell {{version}}',
  personalization: 'A tu gusto',
  security: 'Privacidad y seguridad',
  theme: {
    title: 'Color e icono',
    color: 'Color del tema',
    icon: 'Icono',
    iconRestart: 'Cambiar el icono cierra Nextbell. Ábrela de nuevo desde tus apps.',
    colors: {
      green: 'Verde',
      teal: 'Turquesa',
      blue: 'Azul',
      purple: 'Morado',
      pink: 'Rosa',
      orange: 'Naranja',
    },
    icons: {
      Default: 'Clásico',
      Midnight: 'Noche',
      Violet: 'Violeta',
      Sunset: 'Ocaso',
    },
  },
  permissions: {
    title: 'Accesos',
    summary: '{{grantedCount}} de {{totalCount}} permitidos',
    hint: 'Todos son opcionales. Nextbell solo los pide si hacen falta.',
    states: {
      granted: 'Permitido',
      limited: 'Limitado',
      denied: 'Denegado',
      undetermined: 'No',
      unavailable: 'No disponible',
    },
    notifications: {
      title: 'Notificaciones',
      reason: 'Para recordar clases, plazos y suspensiones',
    },
    location: {
      title: 'Ubicación',
      reason: 'Distancias, rutas y aviso al llegar a la biblioteca',
    },
    camera: {
      title: 'Cámara',
      reason: 'Fotos de clase, códigos de barras y QR',
    },
    photos: {
      title: 'Fotos',
      reason: 'Importar fotos de clase y guardar imágenes',
    },
    calendar: {
      title: 'Calendario',
      reason: 'Exportar tu horario',
    },
  },
  privacy: {
    title: 'Privacidad',
    summary: 'Tus datos son tuyos',
    hint: 'Nextbell no tiene anuncios ni analítica propia.',
    phone: {
      title: 'En este teléfono',
      body: 'Tus contraseñas, horario, notas, fotos y ubicación de casa. Se borran al cerrar sesión.',
    },
    cloud: {
      title: 'En la nube',
      body: 'Tareas, exámenes, apuntes, materias de prueba, orden de tarjetas, favoritos y guardados van a Google Firebase para sincronizar tus dispositivos.',
    },
    server: {
      title: 'Solo de paso',
      body: 'Tus datos académicos y de biblioteca pasan por el servidor de Nextbell, que no los guarda.',
    },
    google: {
      title: 'Servicios de Google',
      body: 'Mapas, traducción y escaneo usan componentes de Google, que pueden enviarle datos de uso.',
    },
    deletion: {
      action: 'Borrar datos de la nube',
      title: '¿Borrar tus datos de la nube?',
      message:
        'Todo lo sincronizado, como tareas y apuntes, se borra de la nube y de todos tus dispositivos. No se puede deshacer. No afecta a tu expediente.',
      confirm: 'Borrar para siempre',
      done: 'Datos de la nube borrados',
    },
  },
  licenses: {
    title: 'Licencias y fuentes',
    data: 'Datos',
    software: 'Código abierto',
    openData: 'Licencia de Datos Abiertos del Gobierno 1.0',
    sources: {
      school: 'Materias, calendario y noticias',
      transit: 'Bicis, buses y metro',
      weather: 'Clima',
      air: 'Calidad del aire',
      closures: 'Suspensión de clases',
      hygiene: 'Higiene',
      map: 'Mapas del campus',
    },
  },
  feedback: {
    title: 'Opiniones',
    field: '¿Qué falló o qué te ayudaría?',
    tooLong: 'Máximo {{maxLength}} caracteres',
    preview: 'Esto es lo que se envía',
    note: 'Nunca se añaden tu nombre, ID ni expediente.',
    subject: 'Opinión sobre Nextbell',
    heading: 'Ayuda a mejorar Nextbell',
    sendMail: 'Enviar por correo',
    share: 'Compartir opinión',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en Nextbell?',
    message:
      'Se borran tu contraseña y todo lo que Nextbell guardó en este teléfono. Las tareas y apuntes sincronizados vuelven al entrar de nuevo.',
    localOnly: 'Solo en este teléfono',
    export: 'Exportar copia',
    confirm: 'Salir y borrar',
  },
};
