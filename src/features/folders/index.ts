export { CourseFolder, TakeClassPhotoButton } from './components/lazyComponents';
export { usePinnedScope, type PinnedScope } from './data/notes';
export { photoContribution } from './data/photoContribution';
