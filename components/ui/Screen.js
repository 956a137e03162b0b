// A route's Page. A phone's navigator already hides the screens that are covered.
export { Page as Screen } from './Page';
