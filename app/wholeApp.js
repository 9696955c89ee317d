/** Evaluating the app holds the thread, so it waits until nobody is typing on the first screen. */
export function App() {
  const { default: Evaluated } = require('./App');
  return <Evaluated />;
}
