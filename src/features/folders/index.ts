export { CourseFolder, TakeClassPhotoButton } from './components/lazyComponents';
export { usePinnedScope } from './data/notes';
export { photoContribution } from './data/photoContribution';
export { listNoteLines } from './model/note';
