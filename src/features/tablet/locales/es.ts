import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  pins: {
    title: 'Fijados',
    edit: 'Editar',
    hint: 'También puedes mantener una función y arrastrarla a la barra lateral.',
  },
  shortcuts: 'Atajos de teclado',
  menus: {
    actions: 'Acciones',
    go: 'Ir',
    refresh: 'Actualizar',
  },
  tasks: {
    calendar: 'Próximas semanas',
    hint: 'Mantén una tarea y arrástrala a un día para cambiar su plazo.',
    move: 'Mover «{{title}}» a otro día',
    moveTitle: 'Mover a otro día',
    moved: 'Nuevo plazo: {{date}}',
  },
  trialHint: 'Mantén una materia y arrástrala aquí, o toca su botón +.',
};
