export { composePage } from './composePage';
