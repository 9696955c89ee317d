export { default as Root } from './App';
