export { TranslationSettings } from './components/TranslationSettings';
export { translationService } from './data/translationService';
