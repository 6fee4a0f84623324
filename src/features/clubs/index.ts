export { clubsTopic } from './data/clubsTopic';
