export { useIsFreshman } from './data/useIsFreshman';
